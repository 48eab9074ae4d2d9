import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, iconSizes, MAX_BAR_TEXT_SCALE, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon icon={WifiOff} size={iconSizes.sm} color="white" />
      <Text
        variant="secondary"
        color="white"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.text}
      >
        {t('common.waitingForNetwork')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - spacing.xxs,
    backgroundColor: colors.notice,
  },
  text: { flexShrink: 1 },
}));
