import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ActiveCall } from '../../calls/active-call';
import { Icon, Text, Touchable } from '../../components';
import { useChat } from '../../hooks';
import { createThemedStyles, iconSizes, MAX_BAR_TEXT_SCALE, sizes, spacing } from '../../theme';
import { CallStatus } from './CallStatus';

export const CALL_BAR_HEIGHT = sizes.touchTarget;

const TEXT_PROPS = {
  variant: 'secondary',
  color: 'white',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_TEXT_SCALE,
} as const;

export function MinimizedCallBar({ call }: { call: ActiveCall }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { calls } = useChat();
  const state = useStore(call.store);
  const { isMuted, isCameraOn } = useStore(call.media.store);
  const hasEnded = state.phase === 'ended';
  return (
    <View
      testID="call-bar"
      style={[styles.bar, hasEnded && styles.endedBar, { paddingTop: insets.top }]}
    >
      <StatusBar barStyle="light-content" />
      <Touchable onPress={() => calls.setMinimized(false)} style={styles.content}>
        <Icon icon={isCameraOn ? Video : Phone} size={iconSizes.md} color="white" />
        {!hasEnded && (
          <>
            <Text {...TEXT_PROPS} weight={600} style={styles.label}>
              {t('calls.returnToCall')}
            </Text>
            {isMuted && <Icon icon={MicOff} size={iconSizes.sm} color="white" />}
          </>
        )}
        <CallStatus {...TEXT_PROPS} state={state} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.success },
  endedBar: { backgroundColor: colors.partner },
  content: {
    height: CALL_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
}));
