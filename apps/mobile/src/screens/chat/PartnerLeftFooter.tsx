import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmSheet, Text } from '../../components';
import { useAnnouncement, useSession } from '../../hooks';
import { createThemedStyles, sizes, spacing } from '../../theme';

/** Replaces the composer once the conversation has ended. */
export function PartnerLeftFooter(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pairing } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(t('chat.ended.title'));

  return (
    <View style={styles.footer}>
      <Text role="heading" variant="header" isCentered>
        {t('chat.ended.title')}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('chat.ended.body')}
      </Text>
      <Button
        label={t('chat.ended.startOver')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('chat.ended.confirmTitle')}
        description={t('chat.ended.confirmBody')}
        confirmLabel={t('chat.delete.confirm')}
        onConfirm={() => pairing.leavePair()}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  button: { marginTop: spacing.md },
}));
