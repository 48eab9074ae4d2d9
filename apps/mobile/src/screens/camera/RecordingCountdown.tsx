import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_VIDEO_DURATION_MS } from '../../attachments/limits';
import { Text } from '../../components';
import { useNow } from '../../hooks';
import { formatCountdown } from '../../i18n/formatters';
import { createThemedStyles, radii, spacing } from '../../theme';

/** Counts down from the moment it is mounted. */
export function RecordingCountdown(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const [deadline] = useState(now + MAX_VIDEO_DURATION_MS);
  return (
    <Text role="timer" variant="secondary" color="white" weight={600} isTabular style={styles.pill}>
      {t('format.timeLeft', { time: formatCountdown(deadline - now) })}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
