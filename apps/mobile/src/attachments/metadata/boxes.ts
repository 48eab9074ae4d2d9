import type { ByteRange, Edit } from '../byte-source';
import type { ByteReader } from './byte-reader';

const HEADER_LENGTH = 8;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;

/** A box of the ISO base media file format, on which MP4, MOV and HEIF are built. */
export interface Box extends ByteRange {
  type: string;
  contentStart: number;
}

export async function listBoxes(
  reader: ByteReader,
  parent: Pick<Box, 'contentStart' | 'end'> = { contentStart: 0, end: reader.size },
): Promise<Box[]> {
  const boxes: Box[] = [];
  let start = parent.contentStart;
  while (start + HEADER_LENGTH <= parent.end) {
    let size = await reader.readInteger(start, 4);
    let contentStart = start + HEADER_LENGTH;
    if (size === SIZE_IS_64_BIT) {
      size = await reader.readInteger(contentStart, 8);
      contentStart += 8;
    }
    const end = size === SIZE_TO_END ? parent.end : start + size;
    if (end < contentStart || end > parent.end) {
      throw new RangeError(`the box at offset ${start} has the invalid size ${size}`);
    }
    boxes.push({ type: await reader.readText(start + 4, 4), start, contentStart, end });
    start = end;
  }
  return boxes;
}

/** Returns the first of `boxes` that has one of `types`. */
export function getBox(boxes: readonly Box[], ...types: string[]): Box {
  const box = boxes.find(({ type }) => types.includes(type));
  if (!box) throw new RangeError(`no box has the type ${types.join(' or ')}`);
  return box;
}

/** Follows `path`, a list of box types, down from `parent`. */
export async function getDescendant(reader: ByteReader, parent: Box, path: string[]): Promise<Box> {
  let box = parent;
  for (const type of path) box = getBox(await listBoxes(reader, box), type);
  return box;
}

/** Overwrites a range with `prefix` and zeros. Boxes hold file offsets, so nothing may move. */
export function blankRange({ start, end }: ByteRange, prefix: ArrayLike<number> = []): Edit {
  const replacement = new Uint8Array(end - start);
  replacement.set(prefix);
  return { start, end, replacement };
}
