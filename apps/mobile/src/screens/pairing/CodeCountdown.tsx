import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Text, Touchable } from '../../components';
import { formatCountdown } from '../../i18n/formatters';
import { iconSizes, sizes, spacing } from '../../theme';

interface CodeCountdownProps {
  remainingMs: number;
  lifetimeMs: number;
  onRegenerate: () => void;
}

export function CodeCountdown({
  remainingMs,
  lifetimeMs,
  onRegenerate,
}: CodeCountdownProps): ReactElement {
  const { t } = useTranslation();
  const label = t('pairing.expiresIn', {
    time: formatCountdown(Math.min(remainingMs, lifetimeMs)),
  });
  return (
    <View style={styles.countdown}>
      <View aria-hidden>
        <ProgressBar progress={remainingMs / lifetimeMs} label={label} />
      </View>
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary" isTabular>
          {label}
        </Text>
        <Touchable onPress={() => onRegenerate()} style={styles.regenerate}>
          <Icon icon={RefreshCw} size={iconSizes.sm} color="textAccent" />
          <Text variant="caption" weight={600} color="textAccent">
            {t('pairing.newCode')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingTop: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  regenerate: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
