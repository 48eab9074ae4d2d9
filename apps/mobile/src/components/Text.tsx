import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage, useLayoutDirection } from '../hooks/use-localization';
import {
  getTextStyle,
  hasNonLatinLetters,
  MAX_TEXT_SCALE,
  typeScale,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
  type TypeStyle,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives all digits one width, so that a counter does not jitter. */
  isTabular?: boolean;
  /** Overrides the font choice, which otherwise follows the language and a string child. */
  isLatin?: boolean;
}

export function useIsLatin(text: string): boolean {
  return useLanguage().isLatin && !hasNonLatinLetters(text);
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isTabular,
  isLatin,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const writingDirection = useLayoutDirection();
  const isLatinContent = useIsLatin(typeof props.children === 'string' ? props.children : '');
  const { canUppercase = true } = useLanguage();
  const { maxScale = MAX_TEXT_SCALE }: TypeStyle = typeScale[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        getTextStyle(variant, isLatin ?? isLatinContent, { weight, canUppercase }),
        { color: colors[color], writingDirection },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
