import { encodeUtf8 } from '@twonook/crypto';
import type { StoredFile } from '../database/attachment-queries';

const MAX_NAME_BYTE_LENGTH = 255;
const FALLBACK_NAME = 'file';
const EXTENSION_PATTERN = /\.[\p{L}\p{N}]{1,10}$/u;
/** Path separators, controls, lone surrogates, and the overrides that can disguise an extension. */
const UNSAFE_CHARACTERS = /[/\\\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

const DEFAULT_EXTENSIONS = { image: 'jpg', video: 'mp4', voice: 'm4a' };
const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['image/avif', 'avif'],
  ['image/gif', 'gif'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['image/png', 'png'],
  ['video/3gpp', '3gp'],
  ['video/quicktime', 'mov'],
]);

/** Returns the extension with its dot, or an empty string. */
export function getExtension(name: string): string {
  return EXTENSION_PATTERN.exec(name)?.[0] ?? '';
}

/** Returns `name` as one valid path component, changed as little as possible. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_');
  if (/^[.\s]*$/.test(safeName)) return FALLBACK_NAME;

  const extension = getExtension(safeName);
  const characters = Array.from(safeName.slice(0, safeName.length - extension.length));
  const stem = characters.slice(0, MAX_NAME_BYTE_LENGTH);
  while (encodeUtf8(stem.join('') + extension).length > MAX_NAME_BYTE_LENGTH) stem.pop();
  return stem.join('') + extension;
}

/** Players and the gallery take a file's format from its extension. */
export function getDecryptedFileName({ id, type, attachment }: StoredFile): string {
  if (type === 'file') return sanitizeFileName(attachment.name);
  const extension = EXTENSIONS_BY_MIME_TYPE.get(attachment.mimeType) ?? DEFAULT_EXTENSIONS[type];
  return `Twonook-${id.slice(0, 8)}.${extension}`;
}
