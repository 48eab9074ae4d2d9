import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, ErrorText, ScrollScreen } from '../../components';
import { useAsyncAction, useBackButton, useIsAppActive, useServices } from '../../hooks';

interface LockScreenProps {
  /** True while a call is on screen, which the system prompt must not cover. */
  isCovered: boolean;
}

export function LockScreen({ isCovered }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const { appLock, platform } = useServices();
  const isActive = useIsAppActive();
  const isDeviceLocked = useStore(platform.deviceAuthentication.deviceLock).isLocked;
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);
  const unlocking = useAsyncAction('unlockApp', async () => {
    setHasFailed((await appLock.unlockApp(t('lock.prompt'))) === 'failed');
  });

  // Only once, because dismissing the prompt makes the app active again.
  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlocking.run();
  });
  useEffect(() => {
    if (isActive && !isCovered && !isDeviceLocked) promptOnce();
  }, [isActive, isCovered, isDeviceLocked]);

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(!isCovered, () => BackHandler.exitApp());

  return (
    <ScrollScreen
      hasMargins={false}
      footer={
        <>
          <ErrorText text={hasFailed ? t('lock.failed') : unlocking.errorText} />
          <Button icon={LockOpen} label={t('lock.unlock')} onPress={unlocking.run} />
        </>
      }
    >
      <EmptyState title={t('lock.title')} />
    </ScrollScreen>
  );
}
