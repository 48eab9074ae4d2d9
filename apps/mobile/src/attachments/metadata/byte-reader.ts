import { decodeBigEndian } from '@twonook/crypto';
import { assertRange, type ByteSource } from '../byte-source';

const BUFFER_LENGTH = 128 * 1024;

/** Buffers a source, so that a parser's many small reads cause few file reads. */
export class ByteReader implements ByteSource {
  readonly size: number;
  private buffer: Uint8Array = new Uint8Array();
  private bufferOffset = 0;

  constructor(private readonly source: ByteSource) {
    this.size = source.size;
  }

  async readBytes(offset: number, length: number): Promise<Uint8Array> {
    assertRange(offset, length, this.size);
    if (offset < this.bufferOffset || offset + length > this.bufferOffset + this.buffer.length) {
      const bufferLength = Math.min(Math.max(length, BUFFER_LENGTH), this.size - offset);
      this.buffer = await this.source.readBytes(offset, bufferLength);
      this.bufferOffset = offset;
    }
    const start = offset - this.bufferOffset;
    return this.buffer.subarray(start, start + length);
  }

  /** Reads an unsigned big-endian integer of `length` bytes. */
  async readInteger(offset: number, length: number): Promise<number> {
    return decodeBigEndian(await this.readBytes(offset, length));
  }

  /** Reads one character for each byte. */
  async readText(offset: number, length: number): Promise<string> {
    return String.fromCharCode(...(await this.readBytes(offset, length)));
  }

  /** Returns the first offset from `start` of `firstByte` before an accepted byte, or null. */
  async findBytePair(
    start: number,
    firstByte: number,
    acceptsSecondByte: (byte: number) => boolean,
  ): Promise<number | null> {
    // Consecutive reads overlap by one byte, so that no pair is split between them.
    for (let offset = start; offset < this.size; offset += BUFFER_LENGTH - 1) {
      const bytes = await this.readBytes(offset, Math.min(BUFFER_LENGTH, this.size - offset));
      let index = bytes.indexOf(firstByte);
      while (index >= 0) {
        const secondByte = bytes[index + 1];
        if (secondByte !== undefined && acceptsSecondByte(secondByte)) return offset + index;
        index = bytes.indexOf(firstByte, index + 1);
      }
    }
    return null;
  }
}
