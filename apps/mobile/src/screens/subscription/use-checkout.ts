import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useServices, useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { PurchaseOutcome } from '../../subscription/subscription-service';

export type CheckoutAction = 'purchase' | 'restore';

export interface Checkout {
  runningAction: CheckoutAction | null;
  outcome: PurchaseOutcome | null;
  runAction: (action: CheckoutAction) => void;
}

/** Runs a purchase or a restore, and closes the screen once calls are unlocked. */
export function useCheckout(startRequestedCall: (() => void) | undefined): Checkout {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices().platform;
  const { subscription } = useSession();
  const [runningAction, setRunningAction] = useState<CheckoutAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  function finishCheckout(startCall?: () => void): void {
    const isStillOpen = navigation.isFocused();
    if (isStillOpen) navigation.goBack();
    haptics.playEffect('success');
    if (isStillOpen && startCall) startCall();
    else showToast(t('subscription.outcomes.unlocked'));
  }

  async function runAction(action: CheckoutAction): Promise<void> {
    setRunningAction(action);
    setOutcome(null);
    const result = await subscription[action]();
    setRunningAction(null);
    setOutcome(result);
    if (result === 'unlocked') finishCheckout(startRequestedCall);
  }

  // An approval can come hours later, so it never starts the call.
  const handleLateUnlock = useEffectEvent(() => finishCheckout());
  useEffect(() => {
    if (runningAction) return undefined;
    return subscription.store.subscribe((state, previousState) => {
      if (state.canPlaceCalls && !previousState.canPlaceCalls) handleLateUnlock();
    });
  }, [subscription, runningAction]);

  return { runningAction, outcome, runAction: (action) => void runAction(action) };
}
