import { encodeUtf8 } from '@twonook/crypto';

export const EXIF_SIGNATURE = 'Exif\0\0';
export const UPRIGHT_ORIENTATION = 1;

const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_LENGTH = 12;

/** `tiff` is Exif data from its TIFF header on. */
export function readOrientation(tiff: Uint8Array): number {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return UPRIGHT_ORIENTATION;
}

/** Returns Exif data, with its signature, that holds `orientation` and nothing else. */
export function encodeExif(orientation: number): Uint8Array {
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entryCount = [0, 1];
  // Tag, type SHORT, count 1, value.
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const nextDirectoryOffset = [0, 0, 0, 0];
  return Uint8Array.from([
    ...encodeUtf8(EXIF_SIGNATURE),
    ...tiffHeader,
    ...entryCount,
    ...entry,
    ...nextDirectoryOffset,
  ]);
}
