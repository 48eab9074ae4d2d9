import type { TextStyle } from 'react-native';
import {
  fontFamilies,
  typeScale,
  type FontWeight,
  type TextVariant,
  type TypeStyle,
} from './tokens';

/** Greek through the Indic scripts, CJK through Hangul, and Hebrew and Arabic presentation forms. */
const NON_LATIN_LETTER = /[\u0370-\u1CFF\u2E80-\uD7AF\uFB1D-\uFDFF]/;

/** Arabic and Devanagari marks are clipped by the tight line heights of the Latin headlines. */
const MIN_SYSTEM_LINE_HEIGHT_RATIO = 1.35;

export function hasNonLatinLetters(text: string): boolean {
  return NON_LATIN_LETTER.test(text);
}

interface TextStyleOptions {
  weight?: FontWeight;
  canUppercase?: boolean;
}

/** The bundled font is Latin only. Other scripts get the system font, untracked and uncased. */
export function getTextStyle(
  variant: TextVariant,
  isLatin: boolean,
  { weight = typeScale[variant].weight, canUppercase = true }: TextStyleOptions = {},
): TextStyle {
  // Without capitals, the overline size is too small to read.
  const isUncasedOverline = variant === 'overline' && !(isLatin && canUppercase);
  const {
    fontSize,
    lineHeight,
    tracking = 0,
    isUppercase,
  }: TypeStyle = typeScale[isUncasedOverline ? 'caption' : variant];
  if (!isLatin) {
    return {
      fontSize,
      lineHeight: Math.max(lineHeight, Math.round(fontSize * MIN_SYSTEM_LINE_HEIGHT_RATIO)),
      fontWeight: weight,
    };
  }
  return {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight],
    letterSpacing: fontSize * tracking,
    textTransform: isUppercase ? 'uppercase' : 'none',
  };
}
