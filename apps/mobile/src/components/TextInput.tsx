import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useLayoutDirection } from '../hooks/use-localization';
import { getTextDirection } from '../i18n/text-direction';
import { getTextStyle, MAX_TEXT_SCALE, useTheme } from '../theme';
import { useIsLatin } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  ref?: Ref<TextInputInstance>;
}

/** An input without a frame, in the theme's font and colours and the direction of `value`. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...font } = getTextStyle('body', useIsLatin(props.value));
  const writingDirection = getTextDirection(props.value, useLayoutDirection());
  return (
    <NativeTextInput
      cursorColor={colors.textAccent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      {...props}
      style={[
        font,
        { color: colors.textPrimary, writingDirection },
        // A line height shifts the text of a single-line input off centre on iOS.
        props.multiline && { lineHeight },
        style,
      ]}
    />
  );
}
