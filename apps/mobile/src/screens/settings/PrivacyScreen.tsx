import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header, ScrollScreen, showErrorToast, SwitchRow } from '../../components';
import { useAsyncAction, useSession } from '../../hooks';
import { AppLockRows } from '../app-lock/AppLockRows';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const sharesTimeZone = useStore(profile.store, (state) => state.sharesTimeZone);
  const sharingChange = useAsyncAction(
    'setTimeZoneSharing',
    (isOn: boolean) => profile.updateProfile({ sharesTimeZone: isOn }),
    showErrorToast,
  );
  return (
    <ScrollScreen header={<Header title={t('settings.privacy.title')} />} hasMargins={false}>
      <AppLockRows />
      <SwitchRow
        title={t('settings.privacy.localTime')}
        description={t('settings.privacy.localTimeHint')}
        isOn={sharesTimeZone}
        onChange={sharingChange.run}
      />
    </ScrollScreen>
  );
}
