import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { pickProfilePhoto } from '../../attachments/profile-photo';
import { Avatar, Button, showErrorToast } from '../../components';
import { useAsyncAction, useServices, useSession } from '../../hooks';
import { spacing } from '../../theme';

export function ProfilePhotoField(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { account, profile } = useSession();
  const { name, photo } = useStore(profile.store);

  async function choosePhoto(): Promise<void> {
    const pickedPhoto = await pickProfilePhoto(platform);
    if (pickedPhoto !== null) await profile.updateProfile({ photo: pickedPhoto });
  }
  const choosing = useAsyncAction('choosePhoto', choosePhoto, showErrorToast);
  const removal = useAsyncAction(
    'removePhoto',
    () => profile.updateProfile({ photo: null }),
    showErrorToast,
  );

  return (
    <View style={styles.field}>
      <Avatar isOwn name={name ?? account.email} photo={photo} size={112} />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('settings.profile.choosePhoto')}
          isLoading={choosing.isPending}
          onPress={choosing.run}
          style={styles.action}
        />
        {photo !== null && (
          <Button
            variant="text"
            label={t('settings.profile.removePhoto')}
            onPress={removal.run}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  action: { paddingHorizontal: spacing.md },
});
