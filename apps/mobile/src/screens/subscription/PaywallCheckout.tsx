import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Text } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { OfferCard } from './OfferCard';
import { PaywallLinks } from './PaywallLinks';
import { useCheckout } from './use-checkout';
import { useOffer } from './use-offer';

interface PaywallCheckoutProps {
  startRequestedCall: (() => void) | undefined;
}

export function PaywallCheckout({ startRequestedCall }: PaywallCheckoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { offer, reloadOffer } = useOffer();
  const { runningAction, outcome, runAction } = useCheckout(startRequestedCall);

  const hasTrial = offer.status === 'ready' && offer.product.isTrialEligible;
  const isWaiting = outcome === 'pending' || outcome === 'unverified';
  const hasMessage = outcome !== null && outcome !== 'cancelled' && outcome !== 'unlocked';
  const outcomeText = hasMessage ? t(`subscription.outcomes.${outcome}`) : null;
  const canPurchase = offer.status === 'ready' && !isWaiting;

  function renderMainAction(): ReactElement {
    if (isWaiting)
      return <Button label={t('common.continue')} onPress={() => navigation.goBack()} />;
    if (offer.status === 'unavailable') {
      return <Button label={t('common.retry')} onPress={reloadOffer} />;
    }
    return (
      <Button
        label={hasTrial ? t('subscription.startTrial') : t('subscription.subscribe')}
        isLoading={runningAction === 'purchase'}
        disabled={!canPurchase || runningAction === 'restore'}
        onPress={() => runAction('purchase')}
      />
    );
  }

  return (
    <>
      <OfferCard offer={offer} waitingText={isWaiting ? outcomeText : null} />
      {canPurchase && <ErrorText text={outcomeText} />}
      {renderMainAction()}
      <View>
        <Text variant="caption" color="textSecondary" isCentered>
          {hasTrial ? t('subscription.trialTerms') : t('subscription.renewalTerms')}
        </Text>
        <PaywallLinks
          canRestore={canPurchase && runningAction === null}
          isRestoring={runningAction === 'restore'}
          onRestore={() => runAction('restore')}
        />
      </View>
    </>
  );
}
