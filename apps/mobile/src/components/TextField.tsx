import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { ErrorText } from './ErrorText';
import { Text, useTextStyle } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorText?: string | null;
}

export function TextField({ label, errorText, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // A line height shifts the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle('body', props.value);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize },
          isFocused && styles.focused,
          errorText ? styles.invalid : null,
          style,
        ]}
      />
      <ErrorText text={errorText} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.textPrimary,
  },
  // The accent is too close to the error colour to tell the two states apart.
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.textError },
}));
