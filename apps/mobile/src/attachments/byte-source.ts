import type { FileStorage } from '../platform/media';

/** Random access to content that need not fit in memory. */
export interface ByteSource {
  size: number;
  /** Rejects with a RangeError when the range is not inside the content. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Replaces a range of a source. Without `replacement`, the range is removed. */
export interface Edit extends ByteRange {
  replacement?: Uint8Array;
}

export function assertRange(offset: number, length: number, size: number): void {
  if (offset < 0 || length < 0 || offset + length > size) {
    throw new RangeError(`offset ${offset} and length ${length} exceed size ${size}`);
  }
}

function createSource(size: number, readBytes: ByteSource['readBytes']): ByteSource {
  return {
    size,
    async readBytes(offset, length) {
      if (length === 0) return new Uint8Array();
      assertRange(offset, length, size);
      return readBytes(offset, length);
    },
  };
}

export async function openFileSource(files: FileStorage, path: string): Promise<ByteSource> {
  const size = await files.getFileSize(path);
  return createSource(size, (offset, length) => files.readBytes(path, offset, length));
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return createSource(bytes.length, (offset, length) =>
    Promise.resolve(bytes.subarray(offset, offset + length)),
  );
}

function sliceSource(source: ByteSource, start: number, end: number): ByteSource {
  assertRange(start, end - start, source.size);
  return createSource(end - start, (offset, length) => source.readBytes(start + offset, length));
}

function concatSources(parts: readonly ByteSource[]): ByteSource {
  const size = parts.reduce((sum, part) => sum + part.size, 0);
  return createSource(size, async (offset, length) => {
    const bytes = new Uint8Array(length);
    let partStart = 0;
    for (const part of parts) {
      const start = Math.max(offset, partStart);
      const end = Math.min(offset + length, partStart + part.size);
      if (start < end) {
        bytes.set(await part.readBytes(start - partStart, end - start), start - offset);
      }
      partStart += part.size;
    }
    return bytes;
  });
}

/** Returns an edited view of `source`. Throws a RangeError when `edits` overlap or exceed it. */
export function applyEdits(source: ByteSource, edits: readonly Edit[]): ByteSource {
  const parts: ByteSource[] = [];
  let offset = 0;
  for (const edit of [...edits].sort((first, second) => first.start - second.start)) {
    parts.push(sliceSource(source, offset, edit.start));
    if (edit.replacement) parts.push(createMemorySource(edit.replacement));
    offset = edit.end;
  }
  return concatSources([...parts, sliceSource(source, offset, source.size)]);
}
