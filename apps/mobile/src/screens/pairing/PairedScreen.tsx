import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { Headline, Logo, Screen } from '../../components';
import { LOGO_PATHS, LogoCanvas } from '../../components/Logo';
import { useAnnouncement, useServices } from '../../hooks';
import { durations, spacing, useTheme } from '../../theme';

const LOGO_SIZE = 144;
const SLIDE_DISTANCE = 56;

/** The partner's half slides along its own axis into the dashed outline. */
function JoiningLogo(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    const slide = withTiming(1, { duration: durations.logo, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(durations.sheet, slide));
  }, [progress]);

  const partnerStyle = useAnimatedStyle(() => {
    const offset = (1 - progress.get()) * SLIDE_DISTANCE;
    return {
      opacity: progress.get(),
      transform: [{ translateX: offset }, { translateY: -offset }],
    };
  });
  const joinedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.97, 1], [0, 0, 1]),
  }));
  const waitingStyle = useAnimatedStyle(() => ({ opacity: progress.get() < 1 ? 1 : 0 }));

  return (
    <View>
      <Animated.View style={waitingStyle}>
        <Logo isWaiting size={LOGO_SIZE} />
        <Animated.View style={[StyleSheet.absoluteFill, partnerStyle]}>
          <LogoCanvas size={LOGO_SIZE}>
            <Path d={LOGO_PATHS.partner} fill={colors.textPrimary} />
          </LogoCanvas>
        </Animated.View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, joinedStyle]}>
        <Logo size={LOGO_SIZE} />
      </Animated.View>
    </View>
  );
}

export function PairedScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  useAnnouncement(t('pairing.paired'));
  useEffect(() => haptics.playEffect('success'), [haptics]);
  return (
    <Screen style={styles.screen}>
      <JoiningLogo />
      <Headline isCentered>{t('pairing.paired')}</Headline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
});
