import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton } from '../../../components';
import type { Message } from '../../../database/message';
import { createThemedStyles, iconSizes, radii, spacing } from '../../../theme';
import { QuotePreview } from '../bubble/QuotePreview';

interface ComposerTargetProps {
  icon: LucideIcon;
  title?: string;
  message: Message;
  onClose: () => void;
}

/** The message that is being replied to or edited. */
export function ComposerTarget({
  icon,
  title,
  message,
  onClose,
}: ComposerTargetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="composer-target" style={styles.target}>
      <Icon icon={icon} isDirectional size={iconSizes.md} color="textAccent" />
      <View accessible style={styles.preview}>
        <QuotePreview
          quote={message}
          title={title}
          titleColor="textAccent"
          textColor="textSecondary"
          numberOfLines={1}
        />
      </View>
      <IconButton
        icon={X}
        size={iconSizes.md}
        color="textSecondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingStart: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  preview: { flex: 1 },
}));
