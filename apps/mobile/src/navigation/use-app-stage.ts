import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useOptionalStore, useServices, useServiceScopes } from '../hooks';

const INTERSTITIAL_DURATION_MS = 1800;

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

function getInterstitialStage(previousStage: AppStage, stage: AppStage): AppStage | null {
  if (previousStage === 'unpaired' && stage === 'paired') return 'justPaired';
  // The keys are usually ready before the name is typed, and the user should still learn of them.
  if (previousStage === 'needsName' && stage === 'unpaired') return 'needsKey';
  return null;
}

/** The account's stage, delayed where a change of stage has a screen of its own. */
export function useAppStage(): AppStage {
  const { clock } = useServices().platform;
  const stage = useAccountStage();
  const [previousStage, setPreviousStage] = useState(stage);
  const interstitialStage = getInterstitialStage(previousStage, stage);
  if (stage !== previousStage && !interstitialStage) setPreviousStage(stage);

  useEffect(() => {
    if (!interstitialStage) return undefined;
    return clock.setTimer(() => setPreviousStage(stage), INTERSTITIAL_DURATION_MS);
  }, [clock, interstitialStage, stage]);

  return interstitialStage ?? stage;
}
