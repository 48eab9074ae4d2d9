import { encodeUint32, encodeUtf8 } from '@twonook/crypto';
import { assertRange, type ByteRange, type Edit } from '../byte-source';
import { blankRange, type Box, getBox, getDescendant, listBoxes } from './boxes';
import type { ByteReader } from './byte-reader';

/** Cameras put a location in many kinds of box, so only those that playback needs are kept. */
const PLAYBACK_BOX_TYPES = [
  ...['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  ...['mvhd', 'iods', 'mvex', 'trak'],
  ...['tkhd', 'tapt', 'tref', 'edts', 'mdia'],
];
const PLAYBACK_HANDLER_TYPES = ['vide', 'pict', 'auxv', 'soun', 'tmcd'];

function blankBox(box: Box): Edit {
  return blankRange(box, [...encodeUint32(box.end - box.start), ...encodeUtf8('free')]);
}

/** Reads the integers that follow the entry count at `countOffset`. */
async function readTable(
  reader: ByteReader,
  countOffset: number,
  { columnCount = 1, integerLength = 4 } = {},
): Promise<number[]> {
  const integerCount = (await reader.readInteger(countOffset, 4)) * columnCount;
  assertRange(countOffset + 4, integerCount * integerLength, reader.size);
  const integers = [];
  for (let index = 0; index < integerCount; index++) {
    integers.push(await reader.readInteger(countOffset + 4 + index * integerLength, integerLength));
  }
  return integers;
}

/** Returns where the track's samples are, from its chunk offset, chunk run and size tables. */
async function listSampleRanges(reader: ByteReader, track: Box): Promise<ByteRange[]> {
  const sampleTable = await getDescendant(reader, track, ['mdia', 'minf', 'stbl']);
  const tables = await listBoxes(reader, sampleTable);
  const offsetBox = getBox(tables, 'stco', 'co64');
  const chunkOffsets = await readTable(reader, offsetBox.contentStart + 4, {
    integerLength: offsetBox.type === 'co64' ? 8 : 4,
  });
  // Each run is: first chunk number, samples per chunk, sample description.
  const runs = await readTable(reader, getBox(tables, 'stsc').contentStart + 4, { columnCount: 3 });
  const sizeBox = getBox(tables, 'stsz');
  const fixedSize = await reader.readInteger(sizeBox.contentStart + 4, 4);
  const sampleSizes = fixedSize > 0 ? [] : await readTable(reader, sizeBox.contentStart + 8);

  let sampleCount = 0;
  return chunkOffsets.map((start, chunkIndex) => {
    if (runs[0] === chunkIndex + 1) sampleCount = runs.splice(0, 3)[1] ?? 0;
    const length = sampleSizes
      .splice(0, sampleCount)
      .reduce((sum, size) => sum + size, fixedSize * sampleCount);
    assertRange(start, length, reader.size);
    return { start, end: start + length };
  });
}

async function isPlaybackTrack(reader: ByteReader, track: Box): Promise<boolean> {
  const handler = await getDescendant(reader, track, ['mdia', 'hdlr']);
  return PLAYBACK_HANDLER_TYPES.includes(await reader.readText(handler.contentStart + 8, 4));
}

/** Blanks each of `boxes`, or the parts of it, that playback does not need. */
export async function listBoxEdits(reader: ByteReader, boxes: readonly Box[]): Promise<Edit[]> {
  const edits: Edit[][] = [];
  for (const box of boxes) {
    if (!PLAYBACK_BOX_TYPES.includes(box.type)) {
      edits.push([blankBox(box)]);
    } else if (box.type === 'trak' && !(await isPlaybackTrack(reader, box))) {
      // Action cameras and drones record their route as a data or subtitle track.
      const sampleRanges = await listSampleRanges(reader, box);
      edits.push([blankBox(box), ...sampleRanges.map((range) => blankRange(range))]);
    } else if (box.type === 'moov' || box.type === 'trak') {
      edits.push(await listBoxEdits(reader, await listBoxes(reader, box)));
    }
  }
  return edits.flat();
}

/** Blanks the metadata of an MP4 or MOV file. The rotation is in the track header, which stays. */
export async function listMp4Edits(reader: ByteReader): Promise<Edit[] | null> {
  const boxes = await listBoxes(reader);
  return boxes.some(({ type }) => type === 'moov') ? listBoxEdits(reader, boxes) : null;
}
