import { encodeUint32, encodeUtf8 } from '@twonook/crypto';
import { assertRange, type ByteRange, type Edit } from '../byte-source';
import { blankRange, type Box, getBox, listBoxes } from './boxes';
import type { ByteReader } from './byte-reader';
import { encodeExif, EXIF_SIGNATURE, readOrientation } from './exif';
import { listBoxEdits } from './mp4';

const VERSION_AND_FLAGS_LENGTH = 4;
const EMPTY_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';

/** Returns each item's type by its id, from the item information box. */
async function readItemTypes(reader: ByteReader, box: Box): Promise<Map<number, string>> {
  const countLength = (await reader.readInteger(box.contentStart, 1)) === 0 ? 2 : 4;
  const contentStart = box.contentStart + VERSION_AND_FLAGS_LENGTH + countLength;
  const types = new Map<number, string>();
  for (const entry of await listBoxes(reader, { contentStart, end: box.end })) {
    const idLength = (await reader.readInteger(entry.contentStart, 1)) < 3 ? 2 : 4;
    const idOffset = entry.contentStart + VERSION_AND_FLAGS_LENGTH;
    const type = await reader.readText(idOffset + idLength + 2, 4);
    types.set(await reader.readInteger(idOffset, idLength), type);
  }
  return types;
}

/** Returns by id the items that are one range of the file, from the item location box. */
async function readItemRanges(reader: ByteReader, box: Box): Promise<Map<number, ByteRange>> {
  let offset = box.contentStart;
  function readField(length: number): Promise<number> {
    offset += length;
    return reader.readInteger(offset - length, length);
  }

  const version = (await readField(VERSION_AND_FLAGS_LENGTH)) >>> 24;
  const fieldLengths = await readField(2);
  const offsetLength = fieldLengths >> 12;
  const sizeLength = (fieldLengths >> 8) & 0xf;
  const baseOffsetLength = (fieldLengths >> 4) & 0xf;
  const indexLength = version > 0 ? fieldLengths & 0xf : 0;
  const idLength = version < 2 ? 2 : 4;

  const ranges = new Map<number, ByteRange>();
  for (let remainingCount = await readField(idLength); remainingCount > 0; remainingCount--) {
    const id = await readField(idLength);
    const constructionMethod = await readField(version > 0 ? 2 : 0);
    const dataReference = await readField(2);
    const baseOffset = await readField(baseOffsetLength);
    const extentCount = await readField(2);
    if (constructionMethod === 0 && dataReference === 0 && extentCount === 1) {
      offset += indexLength;
      const start = baseOffset + (await readField(offsetLength));
      const length = await readField(sizeLength);
      assertRange(start, length, reader.size);
      ranges.set(id, { start, end: start + length });
    } else {
      offset += extentCount * (indexLength + offsetLength + sizeLength);
    }
  }
  return ranges;
}

/** An Exif item starts with the distance from its fifth byte to its TIFF header. */
async function blankExifItem(reader: ByteReader, range: ByteRange): Promise<Edit> {
  const tiffStart = range.start + 4 + (await reader.readInteger(range.start, 4));
  const orientation = readOrientation(await reader.readBytes(tiffStart, range.end - tiffStart));
  return blankRange(range, [...encodeUint32(EXIF_SIGNATURE.length), ...encodeExif(orientation)]);
}

function blankXmpItem(range: ByteRange): Edit {
  return blankRange(range, encodeUtf8(EMPTY_XMP.padEnd(range.end - range.start)));
}

/** Blanks the metadata of a HEIC or AVIF file. Returns null for a fragmented Exif or XMP item. */
export async function listHeifEdits(reader: ByteReader): Promise<Edit[] | null> {
  const fileBoxes = await listBoxes(reader);
  const meta = getBox(fileBoxes, 'meta');
  const contentStart = meta.contentStart + VERSION_AND_FLAGS_LENGTH;
  const boxes = await listBoxes(reader, { contentStart, end: meta.end });
  const ranges = await readItemRanges(reader, getBox(boxes, 'iloc'));

  // A motion photo has a further box for its video, which has a location of its own.
  const otherBoxes = fileBoxes.filter((box) => box !== meta);
  const edits = await listBoxEdits(reader, otherBoxes);
  for (const [id, type] of await readItemTypes(reader, getBox(boxes, 'iinf'))) {
    if (type !== 'Exif' && type !== 'mime') continue;
    const range = ranges.get(id);
    if (!range) return null;
    edits.push(type === 'Exif' ? await blankExifItem(reader, range) : blankXmpItem(range));
  }
  return edits;
}
