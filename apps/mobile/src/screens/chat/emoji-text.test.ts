import { expect, test } from 'vitest';
import { applySkinTone, isLargeEmojiText } from './emoji-text';

test.each(['❤️', '😘 😘 😘', '👩‍❤️‍💋‍👨👨‍👩‍👧', '🇫🇷👍🏽', '1️⃣', '⭐\uFE0F'])('draws %s large', (text) => {
  expect(isLargeEmojiText(text)).toBe(true);
});

test.each(['😘😘😘😘', 'Hi 😘', '1', '#'])('draws %s as text', (text) => {
  expect(isLargeEmojiText(text)).toBe(false);
});

test.each([
  ['👍', '👍🏽'],
  ['✌️', '✌🏽'],
  ['🙋‍♀️', '🙋🏽‍♀️'],
  ['🧑‍🤝‍🧑', '🧑🏽‍🤝‍🧑🏽'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
  ['❤️', '❤️'],
])('a medium skin tone turns %s into %s', (emoji, expected) => {
  expect(applySkinTone(emoji, '\u{1F3FD}')).toBe(expected);
});
