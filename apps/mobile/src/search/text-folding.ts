import { normalizeTypedText } from '../utils/text';

/** Marks that make a different letter, as in Devanagari, Thai or kana, are not listed. */
const IGNORED_CHARACTERS = new RegExp(
  [
    /[\u0300-\u036F]/, // Latin, Greek and Cyrillic accents
    /(?=\p{M})\p{Script=Hebrew}/u, // Hebrew points
    /[\u064B-\u065F]|\u0670|\u0640/, // Arabic vowel marks and the elongation stroke
    /\p{Variation_Selector}|\p{Emoji_Modifier}/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gu',
);

/** Characters that people type interchangeably, but that Unicode does not decompose. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const EQUIVALENT_CHARACTERS = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Removes the differences that a search ignores: case, accents, width and skin tone. */
export function foldText(text: string): string {
  return normalizeTypedText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(EQUIVALENT_CHARACTERS, (character) => EQUIVALENTS[character] ?? character)
    .replace(/\p{Cc}/gu, ' ');
}

/** Returns the distinct folded words of `query`. A message matches when it contains them all. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((term) => term !== '');
}
