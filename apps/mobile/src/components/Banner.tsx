import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, iconSizes, MAX_BAR_TEXT_SCALE, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The action moves below the text when it would leave the text less than this. */
const MIN_TEXT_WIDTH = 176;

interface BannerProps {
  icon: LucideIcon;
  text: string;
  /** A smaller second line. Its changes are not announced, so it can hold a counter. */
  detail?: string;
  isWarning?: boolean;
  action?: { label: string; onPress: () => void };
  onClose?: () => void;
}

/** A full-width notice under a header. */
export function Banner({
  icon,
  text,
  detail,
  isWarning = false,
  action,
  onClose,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" aria-live={detail === undefined ? 'polite' : 'off'} style={styles.banner}>
      <Icon icon={icon} size={iconSizes.md} color={isWarning ? 'textError' : 'textAccent'} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} variant="secondary">
            {text}
          </Text>
          {detail !== undefined && (
            <Text
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              variant="caption"
              color="textSecondary"
              isTabular
            >
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              variant="secondary"
              weight={600}
              color="textAccent"
              isCentered
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onClose && (
        <View style={styles.close}>
          <IconButton icon={X} label={t('common.close')} onPress={() => onClose()} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  close: { marginStart: -spacing.sm, marginEnd: -spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    justifyContent: 'center',
  },
}));
