import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LOCK_DELAYS_MS } from '../../app-lock/app-lock-service';
import { ChoiceSheet, Row, showErrorToast, SwitchRow } from '../../components';
import { useAsyncAction, useFormatters, useServices } from '../../hooks';

export function AppLockRows(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { appLock } = useServices();
  const { isEnabled, delayMs } = useStore(appLock.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function setLockEnabled(isOn: boolean): Promise<void> {
    setErrorText(null);
    const result = await appLock.setEnabled(isOn, t('lock.prompt'));
    if (result === 'unavailable') setErrorText(t('lock.unavailable'));
    if (result === 'failed') setErrorText(t('lock.failed'));
  }

  function formatDelay(valueMs: number): string {
    return valueMs === 0 ? t('lock.immediately') : formatDuration(valueMs);
  }

  const lockChange = useAsyncAction('setLockEnabled', setLockEnabled, showErrorToast);
  const delayChange = useAsyncAction(
    'setLockDelay',
    (valueMs: number) => appLock.setDelay(valueMs),
    showErrorToast,
  );

  return (
    <>
      <SwitchRow
        title={t('lock.setting')}
        description={t('lock.settingHint')}
        errorText={errorText}
        isOn={isEnabled}
        onChange={lockChange.run}
      />
      {isEnabled && (
        <Row
          title={t('lock.delay')}
          value={formatDelay(delayMs)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('lock.delay')}
        choices={LOCK_DELAYS_MS.map((value) => ({ value, label: formatDelay(value) }))}
        selectedValue={delayMs}
        onSelect={delayChange.run}
      />
    </>
  );
}
