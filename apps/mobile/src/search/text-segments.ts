export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment<Range> {
  text: string;
  /** Null for the text between ranges. */
  range: Range | null;
}

/** Splits `text` at `ranges`, which must be sorted and must not overlap. */
export function splitText<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
): TextSegment<Range>[] {
  const segments: TextSegment<Range>[] = [];
  let offset = 0;
  for (const range of ranges) {
    segments.push({ text: text.slice(offset, range.start), range: null });
    segments.push({ text: text.slice(range.start, range.end), range });
    offset = range.end;
  }
  segments.push({ text: text.slice(offset), range: null });
  return segments.filter((segment) => segment.text !== '');
}
