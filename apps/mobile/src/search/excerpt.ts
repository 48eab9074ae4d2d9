import createEmojiRegex from 'emoji-regex';
import { foldText } from './text-folding';
import { splitText, type TextRange, type TextSegment } from './text-segments';

const EMOJI_OR_CODE_POINT = new RegExp(`${createEmojiRegex().source}|[\\uD800-\\uDBFF]?[^]`, 'g');
const MARK = /^\p{M}/u;
/** In graphemes. */
const MAX_LEADING_LENGTH = 24;

/** A highlight must not split an emoji sequence, or a letter from its marks. */
function splitGraphemes(text: string): string[] {
  const graphemes: string[] = [];
  for (const part of text.match(EMOJI_OR_CODE_POINT) ?? []) {
    graphemes.push(MARK.test(part) ? `${graphemes.pop() ?? ''}${part}` : part);
  }
  return graphemes;
}

/** Returns the sorted, disjoint ranges of `text` whose folded form matches one of `terms`. */
function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  const graphemes = splitGraphemes(text).map((source) => ({
    length: source.length,
    folded: source === ' ' ? source : foldText(source),
  }));
  const foldedText = graphemes.map(({ folded }) => folded).join('');
  const isMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    for (; index >= 0; index = foldedText.indexOf(term, index + 1)) {
      isMatched.fill(true, index, index + term.length);
    }
  }

  const ranges: TextRange[] = [];
  let offset = 0;
  let foldedOffset = 0;
  for (const { length, folded } of graphemes) {
    if (isMatched.slice(foldedOffset, foldedOffset + folded.length).includes(true)) {
      const previous = ranges.at(-1);
      if (previous?.end === offset) previous.end += length;
      else ranges.push({ start: offset, end: offset + length });
    }
    offset += length;
    foldedOffset += folded.length;
  }
  return ranges;
}

/** Keeps the end of `text`, from a word boundary if the script has them. */
function truncateStart(text: string): string {
  const graphemes = splitGraphemes(text);
  if (graphemes.length <= MAX_LEADING_LENGTH) return text;
  const ending = graphemes.slice(-MAX_LEADING_LENGTH).join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/** Returns `body` on one line, starting shortly before its first match, split at the matches. */
export function buildExcerpt(body: string, terms: readonly string[]): TextSegment<TextRange>[] {
  const text = body.replace(/\s+/g, ' ');
  return splitText(text, findMatchRanges(text, terms)).map((segment, index, segments) =>
    index === 0 && !segment.range && segments.length > 1
      ? { ...segment, text: truncateStart(segment.text) }
      : segment,
  );
}
