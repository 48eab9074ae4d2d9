import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, iconSizes, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_COLORS = { info: 'textAccent', warning: 'textError', status: 'background' } as const;

interface BannerProps {
  icon: LucideIcon;
  text: string;
  /** `status` is the slim inverted bar, as for "Waiting for network". */
  tone?: keyof typeof ICON_COLORS;
  action?: { label: string; onPress: () => void };
}

/** A full-width notice under a header. */
export function Banner({ icon, text, tone = 'info', action }: BannerProps): ReactElement {
  const styles = useStyles();
  const isStatus = tone === 'status';
  return (
    <View role="status" aria-live="polite" style={[styles.banner, isStatus && styles.statusBanner]}>
      <Icon icon={icon} size={isStatus ? iconSizes.sm : iconSizes.md} color={ICON_COLORS[tone]} />
      <Text
        variant="secondary"
        color={isStatus ? 'background' : 'textPrimary'}
        style={isStatus ? styles.statusText : styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondary" weight={600} color="textAccent" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  statusBanner: { justifyContent: 'center', gap: spacing.sm, backgroundColor: colors.textPrimary },
  text: { flex: 1, paddingVertical: spacing.md },
  statusText: { flexShrink: 1, paddingVertical: spacing.sm - spacing.xxs },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
