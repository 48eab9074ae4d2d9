import type { ByteRange, Edit } from '../byte-source';
import type { ByteReader } from './byte-reader';
import { encodeExif, EXIF_SIGNATURE, readOrientation, UPRIGHT_ORIENTATION } from './exif';

export const JPEG_SIGNATURE = '\xff\xd8';

const MARKER_PREFIX = 0xff;
const END_OF_IMAGE = 0xd9;
const APP0 = 0xe0;
const APP1 = 0xe1;
const SEGMENT_HEADER_LENGTH = 4;
/** The application segments that decide how the picture's colours are decoded. */
const COLOR_SIGNATURES = ['JFIF\0', 'ICC_PR', 'Adobe'];

interface Segment extends ByteRange {
  marker: number;
  /** The first bytes of the segment's data. */
  signature: string;
}

/** Compressed data also has 0xFF before a stuffed zero, a restart marker or a fill byte. */
function isSegmentMarker(byte: number): boolean {
  return byte !== 0 && byte !== MARKER_PREFIX && (byte < 0xd0 || byte > 0xd7);
}

async function readSegment(reader: ByteReader, offset: number): Promise<Segment> {
  const start = await reader.findBytePair(offset, MARKER_PREFIX, isSegmentMarker);
  if (start === null) throw new RangeError(`no JPEG marker follows offset ${offset}`);
  const marker = await reader.readInteger(start + 1, 1);
  if (marker === END_OF_IMAGE) return { marker, start, end: start + 2, signature: '' };

  const end = start + 2 + (await reader.readInteger(start + 2, 2));
  const signature = await reader.readText(start + SEGMENT_HEADER_LENGTH, EXIF_SIGNATURE.length);
  return { marker, start, end, signature };
}

export async function readJpegOrientation(reader: ByteReader): Promise<number> {
  let segment = await readSegment(reader, JPEG_SIGNATURE.length);
  while (segment.marker !== END_OF_IMAGE) {
    if (segment.marker === APP1 && segment.signature === EXIF_SIGNATURE) {
      const tiffStart = segment.start + SEGMENT_HEADER_LENGTH + EXIF_SIGNATURE.length;
      return readOrientation(await reader.readBytes(tiffStart, segment.end - tiffStart));
    }
    segment = await readSegment(reader, segment.end);
  }
  return UPRIGHT_ORIENTATION;
}

/** Removes comments and application segments, and reduces the Exif data to the orientation. */
export async function listJpegEdits(reader: ByteReader): Promise<Edit[]> {
  const exif = encodeExif(await readJpegOrientation(reader));
  const exifSegment = Uint8Array.from([MARKER_PREFIX, APP1, 0, exif.length + 2, ...exif]);
  const edits: Edit[] = [];

  let segment = await readSegment(reader, JPEG_SIGNATURE.length);
  while (segment.marker !== END_OF_IMAGE) {
    const { marker, signature, start, end } = segment;
    if (marker >= APP0 && !COLOR_SIGNATURES.some((prefix) => signature.startsWith(prefix))) {
      edits.push({
        start,
        end,
        replacement: signature === EXIF_SIGNATURE ? exifSegment : undefined,
      });
    }
    segment = await readSegment(reader, end);
  }
  // Phones append a motion photo's video and further images, each with a location of its own.
  return [...edits, { start: segment.end, end: reader.size }];
}
