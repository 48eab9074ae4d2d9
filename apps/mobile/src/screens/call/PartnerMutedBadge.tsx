import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { createThemedStyles, iconSizes, MAX_BAR_TEXT_SCALE, radii, spacing } from '../../theme';

export function PartnerMutedBadge({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={MicOff} size={iconSizes.sm} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.text}
      >
        {t('calls.partnerMuted', { name })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
