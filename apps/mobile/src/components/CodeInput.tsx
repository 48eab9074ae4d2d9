import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useLeftToRightRow } from '../hooks/use-localization';
import {
  createThemedStyles,
  getTextStyle,
  radii,
  sizes,
  spacing,
  typeScale,
  useTheme,
} from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface CodeInputProps {
  label: string;
  type: 'numeric' | 'alphanumeric';
  length: number;
  value: string;
  /** Receives the text as typed or pasted. The caller normalizes it into `value`. */
  onChangeText: (text: string) => void;
  errorText: string | null;
}

export function CodeInput({
  label,
  type,
  length,
  value,
  onChangeText,
  errorText,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const leftToRightRow = useLeftToRightRow();
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);

  useEffect(() => inputRef.current?.setValue(value), [value]);

  return (
    <View style={styles.field}>
      <OtpInput
        ref={inputRef}
        type={type}
        numberOfDigits={length}
        focusColor={colors.accent}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: typeScale.code.maxScale }}
        textInputProps={{
          'aria-label': label,
          // The library's own handler and length limit reject a pasted code that contains spaces.
          onChangeText,
          maxLength: undefined,
          value,
          autoCapitalize: 'characters',
          autoCorrect: false,
          keyboardAppearance: 'dark',
        }}
        theme={{
          containerStyle: { ...styles.cells, ...leftToRightRow },
          pinCodeContainerStyle: styles.cell,
          filledPinCodeContainerStyle: errorText ? styles.invalidCell : undefined,
          pinCodeTextStyle: styles.character,
        }}
      />
      <ErrorText text={errorText} />
    </View>
  );
}

/** A read-only code in the cells of `CodeInput`. The screen reader spells it out. */
export function CodeDisplay({
  code,
  isDimmed = false,
}: {
  code: string;
  isDimmed?: boolean;
}): ReactElement {
  const styles = useStyles();
  const leftToRightRow = useLeftToRightRow();
  const characters = Array.from(code);
  return (
    <View
      accessible
      role="group"
      aria-label={characters.join(' ')}
      testID="code-display"
      style={[styles.cells, leftToRightRow]}
    >
      {characters.map((character, index) => (
        <View key={index} style={[styles.cell, isDimmed && styles.dimmedCell]}>
          <Text variant="code" isLatin color={isDimmed ? 'textSecondary' : 'textPrimary'}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.md },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  dimmedCell: { borderColor: colors.border, backgroundColor: colors.transparent },
  invalidCell: { borderColor: colors.textError },
  character: { ...getTextStyle('code', true), color: colors.textPrimary },
}));
