import createEmojiRegex from 'emoji-regex';

export const HEART = '❤️';
export const QUICK_REACTIONS = [HEART, '😂', '🥹', '😘', '👍'];
/** No modifier, then the five Fitzpatrick modifiers. */
export const SKIN_TONES = ['', '\u{1F3FB}', '\u{1F3FC}', '\u{1F3FD}', '\u{1F3FE}', '\u{1F3FF}'];

const MAX_LARGE_EMOJI_COUNT = 3;
const EMOJI = createEmojiRegex();
/** The handshake that joins two people takes no modifier. */
const MODIFIER_BASE = /(?!\u{1F91D}\u200D)(\p{Emoji_Modifier_Base})\uFE0F?/gu;

/** Whether `text` consists of one to three emoji, which are drawn large. */
export function isLargeEmojiText(text: string): boolean {
  const emojiCount = text.match(EMOJI)?.length ?? 0;
  if (emojiCount === 0 || emojiCount > MAX_LARGE_EMOJI_COUNT) return false;
  // Some keyboards append a variation selector to emoji that need none.
  return /^[\uFE0F\s]*$/.test(text.replace(EMOJI, ''));
}

/** Returns `emoji` unchanged when Unicode has no variant of it with `skinTone`. */
export function applySkinTone(emoji: string, skinTone: string): string {
  if (skinTone === '') return emoji;
  const variant = emoji.replace(MODIFIER_BASE, `$1${skinTone}`);
  return variant.match(EMOJI)?.[0] === variant ? variant : emoji;
}
