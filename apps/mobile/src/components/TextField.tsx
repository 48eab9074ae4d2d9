import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorText?: string | null;
}

export function TextField({ label, errorText, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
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
    backgroundColor: colors.surface,
  },
  // The accent is too close to the error colour to tell the two states apart.
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.textError },
}));
