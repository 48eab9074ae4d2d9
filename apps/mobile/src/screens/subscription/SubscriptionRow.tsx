import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet, Row } from '../../components';
import { useFormatters, useHasPartner, useNow, useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { type Entitlement, isEntitled } from '../../subscription/subscription-service';
import { HOUR_MS } from '../../utils/time';

function useStatusText(entitlement: Entitlement | null): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow(HOUR_MS);
  if (!entitlement) return t('common.waitingForNetwork');
  if (entitlement.expiresAt === null) return t('subscription.status.none');
  if (entitlement.status === 'expired') return t('subscription.status.expired');

  const date = formatDate(Date.parse(entitlement.expiresAt), now);
  if (!entitlement.willRenew) return t('subscription.status.ends', { date });
  if (entitlement.status === 'trial') return t('subscription.status.trial', { date });
  return t('subscription.status.renews', { date });
}

function getTermsText(t: TFunction, { status, willRenew }: Entitlement): string {
  if (!willRenew) return t('subscription.endingTerms');
  return status === 'trial' ? t('subscription.trialTerms') : t('subscription.renewalTerms');
}

/** Without a partner there is nobody to call, so only a subscriber sees the row. */
export function SubscriptionRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { subscription } = useSession();
  const hasPartner = useHasPartner();
  const entitlement = useStore(subscription.store, (state) => state.entitlement);
  const statusText = useStatusText(entitlement);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isSubscribed = isEntitled(entitlement);
  if (!hasPartner && !isSubscribed) return null;
  if (!entitlement) return <Row title={t('subscription.title')} value={statusText} />;
  return (
    <>
      <Row
        title={t('subscription.title')}
        value={statusText}
        hasChevron
        onPress={() => (isSubscribed ? setIsSheetOpen(true) : navigation.navigate('Paywall'))}
      />
      <ConfirmSheet
        isOpen={isSheetOpen && isSubscribed}
        onClose={() => setIsSheetOpen(false)}
        title={statusText}
        description={getTermsText(t, entitlement)}
        confirmLabel={t('subscription.manage')}
        cancelLabel={t('common.close')}
        onConfirm={() => subscription.openManagement()}
      />
    </>
  );
}
