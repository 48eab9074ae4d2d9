import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  ConfirmSheet,
  Header,
  ScrollScreen,
  showToast,
  Text,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useNameForm } from '../onboarding/use-name-form';
import { ProfilePhotoField } from './ProfilePhotoField';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const form = useNameForm(() => {
    Keyboard.dismiss();
    showToast(t('settings.profile.saved'));
  });

  usePreventRemove(form.hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ScrollScreen
      hasInput
      header={<Header title={t('settings.profile.title')} />}
      footer={
        <Button
          label={t('common.save')}
          disabled={!form.hasChanges}
          isLoading={form.isSaving}
          onPress={form.saveName}
        />
      }
      contentStyle={styles.content}
    >
      <ProfilePhotoField />
      <TextField {...form.fieldProps} />
      <Text variant="caption" color="textSecondary">
        {t('settings.profile.hint')}
      </Text>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('settings.profile.discardTitle')}
        confirmLabel={t('settings.profile.discard')}
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xl },
});
