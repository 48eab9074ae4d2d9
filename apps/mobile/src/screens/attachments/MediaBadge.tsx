import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { formatClockDuration } from '../../i18n/formatters';
import { createThemedStyles, iconSizes, MAX_BAR_TEXT_SCALE, radii, spacing } from '../../theme';

interface MediaBadgeProps {
  /** Set for a video. */
  durationMs?: number;
  sizeText?: string;
}

/** Sits in the top corner of a photo or video. */
export function MediaBadge({ durationMs, sizeText }: MediaBadgeProps): ReactElement | null {
  const styles = useStyles();
  const durationText = durationMs === undefined ? undefined : formatClockDuration(durationMs);
  const text = [durationText, sizeText].filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <View pointerEvents="none" style={styles.badge}>
      {durationText !== undefined && <Icon icon={Video} size={iconSizes.xs} color="white" />}
      <Text
        variant="timestamp"
        color="white"
        weight={500}
        isTabular
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));
