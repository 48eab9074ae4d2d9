import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonColors = Record<'fill' | 'outline' | 'content', ColorName>;

const VARIANT_COLORS = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent' },
  secondary: { fill: 'transparent', outline: 'border', content: 'textPrimary' },
  destructive: { fill: 'danger', outline: 'danger', content: 'white' },
  text: { fill: 'transparent', outline: 'transparent', content: 'textAccent' },
  destructiveText: { fill: 'transparent', outline: 'border', content: 'textError' },
} satisfies Record<string, ButtonColors>;

function getDisabledColors({ fill, outline }: ButtonColors): ButtonColors {
  return fill === 'transparent'
    ? { fill, outline, content: 'textSecondary' }
    : { fill: 'surface', outline: 'pressed', content: 'textSecondary' };
}

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, outline, content } = disabled
    ? getDisabledColors(VARIANT_COLORS[variant])
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        style,
      ]}
    >
      {isLoading && (
        <View aria-hidden>
          <Spinner color={content} />
        </View>
      )}
      {!isLoading && icon && <Icon icon={icon} size={iconSizes.md} color={content} />}
      <Text weight={600} color={content} isCentered isTabular style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  label: { flexShrink: 1 },
});
