import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { MINUTE_MS } from '../../../utils/time';
import { useServerTime } from '../use-server-time';

export function DaySeparator({ time }: { time: number }): ReactElement {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  return (
    <Text role="heading" variant="overline" color="textSecondary" isCentered style={styles.day}>
      {formatDay(time, now)}
    </Text>
  );
}

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text role="heading" variant="overline" color="textAccent" isCentered style={styles.label}>
        {t('chat.newMessages')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: sizes.border, backgroundColor: colors.textAccent, opacity: 0.4 },
}));
