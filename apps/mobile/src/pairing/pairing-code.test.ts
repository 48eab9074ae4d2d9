import { describe, expect, it } from 'vitest';
import { hasExcludedCharacter, normalizePairingCode } from './pairing-code';

describe('normalizePairingCode', () => {
  it.each([
    'k7mp4x',
    ' K7M-P4X\n',
    'k 7 m p 4 x',
    'Ｋ７ＭＰ４Ｘ',
    'к7мр4х',
    'K٧MP٤X',
    'Join me on Twonook within 10 minutes. My code is K7MP4X.',
  ])('reads %j as the clean code', (input) => {
    expect(normalizePairingCode(input)).toBe('K7MP4X');
  });
});

describe('hasExcludedCharacter', () => {
  it.each([
    ['K7MP4X', false],
    ['K7MP40', true],
    ['I7MP4X', true],
  ])('of %s is %s', (code, expected) => {
    expect(hasExcludedCharacter(code)).toBe(expected);
  });
});
