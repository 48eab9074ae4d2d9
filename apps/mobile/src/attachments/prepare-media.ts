import { encodeBase64 } from '@twonook/crypto';
import type { AttachmentDescriptor } from '../database/attachment';
import type { Jpeg, JpegOptions, MediaFile, MediaPlatform } from '../platform/media';
import { logError } from '../utils/errors';
import { AttachmentError } from './attachment-error';
import type { BlobReference } from './blob-encryption';
import { type ByteSource, createMemorySource, openFileSource } from './byte-source';
import { removeMetadata } from './metadata/remove-metadata';

/** A thumbnail must fit in an envelope beside the longest caption. */
const THUMBNAIL_OPTIONS = { maxDimension: 280, quality: 55 };
const CONVERSION_OPTIONS = { maxDimension: 4096, quality: 90 };

type PreparationPlatform = Pick<MediaPlatform, 'files' | 'imageProcessor'>;

/** What to encrypt, and how to describe it to the partner. */
export interface PreparedContent {
  source: ByteSource;
  details: Omit<AttachmentDescriptor, keyof BlobReference>;
}

async function renderJpeg(
  { imageProcessor }: PreparationPlatform,
  media: MediaFile,
  options: JpegOptions,
): Promise<Jpeg> {
  try {
    return await imageProcessor.renderJpeg(media, options);
  } catch (error) {
    logError('renderJpeg', error);
    throw new AttachmentError('media_unsupported', `the ${media.type} cannot be decoded`);
  }
}

/** Never returns a location: a photo in an unknown format is converted, and a video is refused. */
async function openWithoutMetadata(
  platform: PreparationPlatform,
  media: MediaFile,
): Promise<{ source: ByteSource; mimeType: string }> {
  const source = await removeMetadata(await openFileSource(platform.files, media.path), media.type);
  if (source) return { source, mimeType: media.mimeType };
  if (media.type === 'video') {
    throw new AttachmentError('media_unsupported', 'the video is not a valid MP4 or MOV file');
  }
  const { bytes } = await renderJpeg(platform, media, CONVERSION_OPTIONS);
  return { source: createMemorySource(bytes), mimeType: 'image/jpeg' };
}

export function renderThumbnail(platform: PreparationPlatform, media: MediaFile): Promise<Jpeg> {
  return renderJpeg(platform, media, THUMBNAIL_OPTIONS);
}

export async function prepareMedia(
  platform: PreparationPlatform,
  media: MediaFile,
): Promise<PreparedContent> {
  const [{ source, mimeType }, thumbnail] = await Promise.all([
    openWithoutMetadata(platform, media),
    renderThumbnail(platform, media),
  ]);
  const details = {
    name: media.type,
    mimeType,
    durationMs: media.durationMs,
    width: thumbnail.sourceWidth,
    height: thumbnail.sourceHeight,
    thumbnail: encodeBase64(thumbnail.bytes),
  };
  return { source, details };
}
