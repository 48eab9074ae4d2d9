import type { ReactElement } from 'react';
import { Header, ScrollScreen } from '../../components';
import { useChat } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { CallKind } from '../../platform/call-ui';
import { PaywallBenefits } from './PaywallBenefits';
import { PaywallCheckout } from './PaywallCheckout';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { calls } = useChat();
  const callKind = route.params?.callKind;

  function startCall(kind: CallKind): void {
    // A call that began to ring during the purchase must not be answered without a tap.
    if (!calls.findOpenCall()) void calls.startCall(kind);
  }

  return (
    <ScrollScreen
      header={<Header leading="close" />}
      footer={<PaywallCheckout startRequestedCall={callKind && (() => startCall(callKind))} />}
    >
      <PaywallBenefits />
    </ScrollScreen>
  );
}
