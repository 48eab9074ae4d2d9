import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components';
import { useChat, useLayoutDirection, useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

const BADGE_SIZE = 16;
const BADGE_ICON_SIZE = 11;
/** The usual stroke is under a pixel wide at this size. */
const BADGE_STROKE_WIDTH = 2.75;

const BUTTONS = [
  { kind: 'voice', icon: Phone, labelKey: 'calls.voiceCall', lockedKey: 'calls.lockedVoiceCall' },
  { kind: 'video', icon: Video, labelKey: 'calls.videoCall', lockedKey: 'calls.lockedVideoCall' },
] as const;

/** The chat header's call buttons. They also open the Paywall for any call that needs it. */
export function CallButtons(): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // The icons are not mirrored, so their free corner is always the top right one.
  const badgePosition = useLayoutDirection() === 'rtl' ? { start: 0 } : { end: 0 };
  const navigation = useAppNavigation();
  const { calls } = useChat();
  const canPlaceCalls = useStore(useSession().subscription.store, (state) => state.canPlaceCalls);

  useEffect(
    () =>
      calls.subscriptionRequired.subscribe((callKind) => {
        navigation.navigate('Paywall', { callKind });
      }),
    [calls, navigation],
  );

  return BUTTONS.map(({ kind, icon, labelKey, lockedKey }) => (
    <IconButton
      key={kind}
      icon={icon}
      label={t(canPlaceCalls ? labelKey : lockedKey)}
      onPress={() => void calls.startCall(kind)}
    >
      {!canPlaceCalls && (
        <View aria-hidden style={[styles.badge, badgePosition]}>
          <Lock
            size={BADGE_ICON_SIZE}
            color={colors.textSecondary}
            strokeWidth={BADGE_STROKE_WIDTH}
          />
        </View>
      )}
    </IconButton>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // In the accent colour it would read as a missed call.
    backgroundColor: colors.background,
  },
}));
