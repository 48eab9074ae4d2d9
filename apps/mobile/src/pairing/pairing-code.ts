import { normalizeTypedText } from '../utils/text';

export const PAIRING_CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /(?<![A-Za-z0-9])[A-HJ-NP-Z2-9]{6}(?![A-Za-z0-9])/;

/** Cyrillic and Greek capitals that look like the Latin capital at the same index. */
const HOMOGLYPHS = 'АВСЕНКМРТХУΑΒΕΖΗΚΜΝΡΤΧΥ';
const LATIN_LETTERS = 'ABCEHKMPTXYABEZHKMNPTXY';

/** Returns the code characters typed so far, or the code within a pasted invitation. */
export function normalizePairingCode(input: string): string {
  const text = normalizeTypedText(input);
  return (WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, (character) => LATIN_LETTERS[HOMOGLYPHS.indexOf(character)] ?? '')
    .slice(0, PAIRING_CODE_LENGTH);
}

/** Returns whether `code` has 0, O, 1 or I, which no code contains. */
export function hasExcludedCharacter(code: string): boolean {
  return /[0O1I]/.test(code);
}
