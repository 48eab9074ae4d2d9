import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useOptionalStore, useServices, useServiceScopes } from '../hooks';

const PAIRED_SCREEN_DURATION_MS = 1800;

/** Decides which routes exist. */
export type AppStage =
  | 'loading'
  | 'storageError'
  | 'sessionReplaced'
  | 'signedOut'
  | 'needsName'
  | 'needsKey'
  | 'unpaired'
  | 'justPaired'
  | 'paired';

function useAccountStage(): AppStage {
  const { services, session, chat } = useServiceScopes();
  const { status, signOutReason } = useStore(services.account.store);
  const hasName = useOptionalStore(session?.profile.store, (state) => state.name !== null);
  const hasKey = useOptionalStore(session?.deviceKey.store, (state) => state.ownKey !== null);
  const pairingStatus = useOptionalStore(session?.pairing.store, (state) => state.status);

  if (status === 'storageError' || pairingStatus === 'storageError') return 'storageError';
  if (status === 'signedOut') return signOutReason === 'replaced' ? 'sessionReplaced' : 'signedOut';
  if (!session) return 'loading';
  if (!hasName) return 'needsName';
  if (!hasKey) return 'needsKey';
  if (chat) return 'paired';
  return pairingStatus === 'loading' ? 'loading' : 'unpaired';
}

/** The account's stage, with a short `justPaired` between `unpaired` and `paired`. */
export function useAppStage(): AppStage {
  const { clock } = useServices().platform;
  const stage = useAccountStage();
  const [previousStage, setPreviousStage] = useState(stage);
  const isJustPaired = previousStage === 'unpaired' && stage === 'paired';
  if (stage !== previousStage && !isJustPaired) setPreviousStage(stage);

  useEffect(() => {
    if (!isJustPaired) return undefined;
    return clock.setTimer(() => setPreviousStage('paired'), PAIRED_SCREEN_DURATION_MS);
  }, [clock, isJustPaired]);

  return isJustPaired ? 'justPaired' : stage;
}
