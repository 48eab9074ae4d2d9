import type { ReactElement } from 'react';
import { Header, ScrollScreen } from '../../components';
import { useChat } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { PaywallBenefits } from './PaywallBenefits';
import { PaywallCheckout } from './PaywallCheckout';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { calls } = useChat();
  const callKind = route.params?.callKind;
  const startRequestedCall = callKind && ((): void => void calls.startCall(callKind));
  return (
    <ScrollScreen
      header={<Header leading="close" />}
      footer={<PaywallCheckout startRequestedCall={startRequestedCall} />}
    >
      <PaywallBenefits />
    </ScrollScreen>
  );
}
