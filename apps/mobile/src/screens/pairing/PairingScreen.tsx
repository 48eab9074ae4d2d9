import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header, IconButton, OfflineBar, ScrollScreen, Tabs } from '../../components';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import {
  hasExcludedCharacter,
  normalizePairingCode,
  PAIRING_CODE_LENGTH,
} from '../../pairing/pairing-code';
import { StepHeading } from '../onboarding/StepHeading';
import { useCodeEntry } from '../onboarding/use-code-entry';
import { EnterCodeTab } from './EnterCodeTab';
import { ShowCodeTab } from './ShowCodeTab';
import { usePairingCode } from './use-pairing-code';

type PairingTab = 'show' | 'enter';

/** Holds the state of both tabs, so that switching keeps the shown code and the typed one. */
export function PairingScreen({ navigation }: ScreenProps<'Pairing'>): ReactElement {
  const { t } = useTranslation();
  const { pairing, socket } = useSession();
  const isOffline = useStore(socket.store, (state) => state.status === 'offline');
  const [tab, setTab] = useState<PairingTab>('show');
  const codeRequest = usePairingCode();
  const entry = useCodeEntry({
    length: PAIRING_CODE_LENGTH,
    normalizeCode: normalizePairingCode,
    validateCode: (code) => (hasExcludedCharacter(code) ? t('pairing.excludedCharacter') : null),
    submitCode: (code) => pairing.joinPair(code),
  });

  return (
    <ScrollScreen
      hasInput
      header={
        <>
          {isOffline && <OfflineBar />}
          <Header leading="none">
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </Header>
        </>
      }
    >
      <StepHeading title={t('pairing.title')}>{t('pairing.body')}</StepHeading>
      <Tabs<PairingTab>
        tabs={[
          { value: 'show', label: t('pairing.showTab') },
          { value: 'enter', label: t('pairing.enterTab') },
        ]}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'show' ? <ShowCodeTab {...codeRequest} /> : <EnterCodeTab entry={entry} />}
    </ScrollScreen>
  );
}
