import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Tile, Touchable } from '../../components';
import { useServices } from '../../hooks';
import { MAX_BAR_TEXT_SCALE, radii, spacing, type ColorName } from '../../theme';

const CONTROL_SIZE = 60;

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
      <Tile size={CONTROL_SIZE} color={fill} radius={radius}>
        <Icon icon={icon} color={content} />
      </Tile>
      <Text
        variant="caption"
        isCentered

        // A single word shrinks to fit instead of breaking.
        numberOfLines={/[ -]/.test(label) ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.label}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  label: { alignSelf: 'stretch' },
});
