import type { Edit } from '../byte-source';
import type { ByteReader } from './byte-reader';

export const GIF_SIGNATURE = 'GIF8';

const EXTENSION_INTRODUCER = 0x21;
const APPLICATION_LABEL = 0xff;
const XMP_EXTENSION_HEADER = '\x21\xff\x0bXMP DataXMP';

/** Only an XMP extension can hold a location. Returns null for a GIF that has one. */
export async function listGifEdits(reader: ByteReader): Promise<Edit[] | null> {
  const findExtension = (start: number): Promise<number | null> =>
    reader.findBytePair(start, EXTENSION_INTRODUCER, (byte) => byte === APPLICATION_LABEL);

  let offset = await findExtension(0);
  while (offset !== null) {
    if ((await reader.readText(offset, XMP_EXTENSION_HEADER.length)) === XMP_EXTENSION_HEADER) {
      return null;
    }
    offset = await findExtension(offset + 1);
  }
  return [];
}
