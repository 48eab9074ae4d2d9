import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { type CallState, isAwaitingAnswer } from '../../calls/call-state';
import { Avatar, Text, UserText } from '../../components';
import { useIsShortScreen, usePartner } from '../../hooks';
import { AVATAR_RADIUS_RATIO, createThemedStyles, spacing } from '../../theme';
import { CallStatus } from './CallStatus';

const AVATAR_SIZE = 164;
const SHORT_SCREEN_AVATAR_SIZE = 112;
const RING_GAP = spacing.md;
const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 1.07;

/** Returns a ring that is concentric with the avatar, at `offset` from its edge. */
function getRingShape(avatarSize: number, offset: number): ViewStyle {
  return { inset: -offset, borderRadius: avatarSize * AVATAR_RADIUS_RATIO + offset };
}

interface CallPortraitProps {
  state: CallState;
  /** The self-view would cover part of the overline, which is then left out. */
  hasSelfView: boolean;
}

/** Stands in for the partner's video: their avatar, their name and the call's status. */
export function CallPortrait({ state, hasSelfView }: CallPortraitProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, photo } = usePartner();
  const avatarSize = useIsShortScreen() ? SHORT_SCREEN_AVATAR_SIZE : AVATAR_SIZE;
  const isPulsing = isAwaitingAnswer(state);
  const hasEnded = state.phase === 'ended';
  const scale = useSharedValue(1);

  useEffect(() => {
    const pulse = withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), 0, true);
    scale.set(isPulsing ? pulse : withTiming(1));
  }, [isPulsing, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!hasSelfView && (
        <Text variant="overline" color={hasEnded ? 'textSecondary' : 'textAccent'} isCentered>
          {t(state.phase === 'connected' ? 'calls.encryptedConnected' : 'calls.encrypted')}
        </Text>
      )}
      <View style={styles.avatar}>
        <Animated.View style={[styles.ring, getRingShape(avatarSize, RING_GAP * 2), pulseStyle]} />
        <View
          style={[styles.ring, getRingShape(avatarSize, RING_GAP), !hasEnded && styles.accentRing]}
        />
        <Avatar name={name} photo={photo} size={avatarSize} />
      </View>
      <UserText
        text={name}
        role="heading"
        variant="headline"
        isCentered
        numberOfLines={2}
        style={styles.name}
      />
      <CallStatus state={state} variant="header" weight={400} color="textSecondary" />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    // Leaves room for PartnerMutedBadge.
    paddingBottom: spacing.xxl,
  },
  avatar: {
    alignSelf: 'center',
    marginTop: RING_GAP * 2 + spacing.xxl,
    marginBottom: RING_GAP * 2 + spacing.xl,
  },
  ring: { position: 'absolute', borderWidth: 1, borderColor: colors.border },
  accentRing: { borderColor: colors.accent },
  name: { marginBottom: spacing.sm },
}));
