import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Header, Icon, ScrollScreen, showErrorToast, Text } from '../../components';
import {
  useAsyncAction,
  useChat,
  useConversation,
  useFormatters,
  useNow,
  usePartner,
} from '../../hooks';
import { getKeysRenewedAt } from '../../messaging/conversation-record';
import { spacing } from '../../theme';
import { HOUR_MS } from '../../utils/time';
import { SafetyCodeActions } from './SafetyCodeActions';
import { SafetyCodeCard } from './SafetyCodeCard';
import { useSafetyCode } from './use-safety-code';

function KeyRenewalNote(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow(HOUR_MS);
  const renewedAt = useConversation(getKeysRenewedAt);
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {renewedAt === null
        ? t('safety.notRenewed')
        : t('safety.renewed', { date: formatDate(renewedAt, now), time: formatTime(renewedAt) })}
    </Text>
  );
}

export function SafetyCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = usePartner();
  const { verification } = useChat();
  const isVerified = useConversation((record) => record.isPartnerVerified);
  const hasKeyChanged = useConversation((record) => record.pendingPartnerKey !== null);
  const { partnerKey, safetyCode } = useSafetyCode();
  const acceptance = useAsyncAction(
    'acceptKey',
    () => verification.acceptKey(partnerKey),
    showErrorToast,
  );

  return (
    <ScrollScreen
      header={<Header title={t('safety.title')} />}
      hasMargins={false}
      footer={
        <>
          <SafetyCodeActions partnerKey={partnerKey} />
          {!hasKeyChanged && <KeyRenewalNote />}
        </>
      }
    >
      {hasKeyChanged && (
        <Banner
          isWarning
          icon={TriangleAlert}
          text={t('safety.changed', { name })}
          action={{ label: t('safety.accept'), onPress: acceptance.run }}
        />
      )}
      <View style={styles.content}>
        {isVerified && (
          <View style={styles.badge}>
            <Icon icon={BadgeCheck} color="textAccent" />
            <Text variant="header" color="textAccent">
              {t('safety.verified')}
            </Text>
          </View>
        )}
        <SafetyCodeCard safetyCode={safetyCode} />
        <Text variant="secondary" color="textSecondary" isCentered>
          {t('safety.body', { name })}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
