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

/** The bundled font is Latin only. Other scripts get the system font, untracked and uncased. */
export function getTextStyle(
  variant: TextVariant,
  isLatin: boolean,
  weight: FontWeight = typeScale[variant].weight,
): TextStyle {
  const { fontSize, lineHeight, tracking = 0, isUppercase }: TypeStyle = typeScale[variant];
  if (!isLatin) {
    // Without capitals, the overline size is too small to read.
    const systemFontSize = isUppercase ? typeScale.caption.fontSize : fontSize;
    return {
      fontSize: systemFontSize,
      lineHeight: Math.max(lineHeight, Math.round(systemFontSize * MIN_SYSTEM_LINE_HEIGHT_RATIO)),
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
