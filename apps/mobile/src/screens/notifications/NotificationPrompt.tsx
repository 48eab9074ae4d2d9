import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, Logo, Text, Tile } from '../../components';
import { useConversation, useHasEnded, usePartner, useServices } from '../../hooks';
import { isPromptDue, markPromptAnswered } from '../../notifications/permission-prompt';
import { createThemedStyles, iconSizes, radii, sizes, spacing, ThemeProvider } from '../../theme';
import { logRejection } from '../../utils/errors';

const APP_NAME = 'Twonook';
const APP_ICON_SIZE = 40;

/** Shows all that a notification reveals. */
function SampleNotification(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sample}>
      <ThemeProvider name="brand">
        <Tile size={APP_ICON_SIZE} color="background">
          <Logo size={iconSizes.xl} />
        </Tile>
      </ThemeProvider>
      <View style={styles.texts}>
        <Text variant="secondary" weight={600}>
          {APP_NAME}
        </Text>
        <Text variant="secondary">{t('notifications.newMessage')}</Text>
      </View>
    </View>
  );
}

/** Gives the reason before the system's prompt, which iOS shows only once. */
export function NotificationPrompt(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const pairId = useConversation((record) => record.pairId);
  const hasEnded = useHasEnded();
  const { name } = usePartner();
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    logRejection('isPromptDue', isPromptDue(platform, pairId).then(setIsDue));
  }, [platform, pairId]);

  function handleClose(): void {
    setIsDue(false);
    logRejection('markPromptAnswered', markPromptAnswered(platform, pairId));
  }

  return (
    <ConfirmSheet
      isOpen={isDue && !hasEnded}
      onClose={handleClose}
      title={t('notifications.prompt.title')}
      description={t('notifications.prompt.body', { name })}
      confirmLabel={t('notifications.prompt.allow')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => platform.permissions.requestPermission('notifications')}
    >
      <SampleNotification />
    </ConfirmSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sample: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.pressed,
  },
  texts: { flex: 1 },
}));
