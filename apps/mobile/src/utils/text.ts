const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode allocates every script's digits as a contiguous run that starts at zero. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return String(offset % 10);
}

/** Undoes what keyboards and clipboards add: full-width forms, invisible marks, native digits. */
export function normalizeTypedText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .trim();
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
