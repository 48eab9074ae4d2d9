import { normalizeTypedText } from '../utils/text';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@<>,;:]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** Returns the address in `input`, also from "Sam <sam@example.com>", or null if it is invalid. */
export function parseEmail(input: string): string | null {
  const text = normalizeTypedText(input).replaceAll('。', '.').toLowerCase();
  const email = (/<([^<>]*)>$/.exec(text)?.[1] ?? text)
    .replace(/^mailto:/, '')
    .replace(/\s*([@.])\s*/g, '$1')
    .replace(/[.,;]$/, '');
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the digits typed so far, or the code within a pasted sentence. */
export function normalizeSignInCode(input: string): string {
  const text = normalizeTypedText(input);
  const code = /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
