import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { useServices } from '../../hooks';
import { type ColorName, radii, spacing, useTheme } from '../../theme';

const CONTROL_SIZE = 60;
/** Four labels share the width of the screen. */
const MAX_LABEL_SCALE = 1.3;

const VARIANTS = {
  off: { fill: 'surface', content: 'textPrimary', radius: radii.control },
  on: { fill: 'textPrimary', content: 'onAccent', radius: radii.control },
  neutral: { fill: 'surface', content: 'textPrimary', radius: radii.full },
  accept: { fill: 'success', content: 'white', radius: radii.full },
  end: { fill: 'danger', content: 'white', radius: radii.full },
} satisfies Record<string, { fill: ColorName; content: ColorName; radius: number }>;

interface CallControlProps {
  icon: LucideIcon;
  label: string;
  /** `on` and `off` are the states of a switch. The others are buttons. */
  variant: keyof typeof VARIANTS;
  onPress: () => unknown;
}

export function CallControl({ icon, label, variant, onPress }: CallControlProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;
  const { fill, content, radius } = VARIANTS[variant];
  const isSwitch = variant === 'on' || variant === 'off';

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? variant === 'on' : undefined}
      onPress={handlePress}
      style={styles.control}
    >
      <View style={[styles.shape, { backgroundColor: colors[fill], borderRadius: radius }]}>
        <Icon icon={icon} color={content} />
      </View>
      <Text variant="caption" isCentered numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  shape: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
