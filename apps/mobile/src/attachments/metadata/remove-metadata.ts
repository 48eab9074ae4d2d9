import type { MediaFile } from '../../platform/media';
import { applyEdits, type ByteSource, type Edit } from '../byte-source';
import { ByteReader } from './byte-reader';
import { GIF_SIGNATURE, listGifEdits } from './gif';
import { listHeifEdits } from './heif';
import { JPEG_SIGNATURE, listJpegEdits } from './jpeg';
import { listMp4Edits } from './mp4';
import { listPngEdits, PNG_SIGNATURE } from './png';

/** The content decides the format, because the iOS picker labels a HEIC file as a JPEG. */
async function listImageEdits(reader: ByteReader): Promise<Edit[] | null> {
  const header = await reader.readText(0, PNG_SIGNATURE.length);
  if (header.startsWith(JPEG_SIGNATURE)) return listJpegEdits(reader);
  if (header.startsWith(PNG_SIGNATURE)) return listPngEdits(reader);
  if (header.startsWith(GIF_SIGNATURE)) return listGifEdits(reader);
  if (header.endsWith('ftyp')) return listHeifEdits(reader);
  return null;
}

/**
 * Returns a view of a photo or video without its location and other metadata. The pixels, the
 * colours and the orientation are unchanged. Returns null for an unknown or malformed format.
 */
export async function removeMetadata(
  source: ByteSource,
  type: MediaFile['type'],
): Promise<ByteSource | null> {
  const reader = new ByteReader(source);
  try {
    const edits = await (type === 'image' ? listImageEdits(reader) : listMp4Edits(reader));
    return edits && applyEdits(reader, edits);
  } catch (error) {
    // Every parser reports a malformed structure as a RangeError.
    if (error instanceof RangeError) return null;
    throw error;
  }
}
