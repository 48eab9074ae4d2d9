import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '../../../theme';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  unreadCount,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const hasUnread = unreadCount > 0;
  return (
    <Touchable
      testID="jump-to-latest"
      aria-label={
        hasUnread ? t('chat.unreadCount', { count: unreadCount }) : t('chat.jumpToLatest')
      }
      onPress={onPress}
      style={styles.button}
    >
      {hasUnread && (
        <Text variant="secondary" weight={600} color="background" isTabular>
          {formatNumber(unreadCount)}
        </Text>
      )}
      <Icon icon={ChevronDown} size={iconSizes.md} color="background" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.md,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.textPrimary,
  },
}));
