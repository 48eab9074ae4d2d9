import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { announceText } from '../hooks/use-announcement';
import { createThemedStyles, durations, iconSizes, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

export function showToast(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: SUCCESS_DURATION_MS });
  announceText(text);
}

export function showErrorToast(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_DURATION_MS });
  announceText(text);
}

interface ToastCardProps {
  icon: LucideIcon;
  text: string | undefined;
  isVisible: boolean;
}

function ToastCard({ icon, text, isVisible }: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.card}>
      <Icon icon={icon} size={iconSizes.md} color="accent" />
      <Text variant="secondary" weight={500} color="white" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard icon={CircleCheck} text={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard icon={CircleAlert} text={text1} isVisible={isVisible} />
  ),
};

/** Draws the toasts, below the header so that its buttons stay reachable. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durations.sheet;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration }}
      topOffset={insets.top + sizes.header + spacing.sm}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.notice,
  },
  text: { flexShrink: 1 },
}));
