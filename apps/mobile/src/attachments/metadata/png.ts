import type { Edit } from '../byte-source';
import type { ByteReader } from './byte-reader';
import { readOrientation, UPRIGHT_ORIENTATION } from './exif';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

const CHUNK_HEADER_LENGTH = 8;
const CHECKSUM_LENGTH = 4;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS', 'acTL', 'fcTL', 'fdAT'];
const COLOR_CHUNK_TYPES = ['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'];

/** Keeps only pixels and colours. Returns null for a picture that its Exif data rotates. */
export async function listPngEdits(reader: ByteReader): Promise<Edit[] | null> {
  const edits: Edit[] = [];
  let start = PNG_SIGNATURE.length;
  let type = '';
  while (type !== 'IEND') {
    const dataLength = await reader.readInteger(start, 4);
    type = await reader.readText(start + 4, 4);
    if (type === 'eXIf') {
      const tiff = await reader.readBytes(start + CHUNK_HEADER_LENGTH, dataLength);
      if (readOrientation(tiff) !== UPRIGHT_ORIENTATION) return null;
    }
    const end = start + CHUNK_HEADER_LENGTH + dataLength + CHECKSUM_LENGTH;
    if (!PIXEL_CHUNK_TYPES.includes(type) && !COLOR_CHUNK_TYPES.includes(type)) {
      edits.push({ start, end });
    }
    start = end;
  }
  return [...edits, { start, end: reader.size }];
}
