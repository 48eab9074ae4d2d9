import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Logo, Row, ScrollScreen, Section, Text } from '../../components';
import { useHasPartner, useLanguage, useOpenUrl, useServices } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { RestoreHistoryRow } from '../history/RestoreHistoryRow';
import { DeliverySettingRows } from '../notifications/DeliverySettingRows';
import { NotificationBanner } from '../notifications/NotificationBanner';
import { SubscriptionRow } from '../subscription/SubscriptionRow';
import { AccountSection } from './AccountSection';
import { AppearanceRow } from './AppearanceRow';
import { PairRows } from './PairRows';
import { ProfileRow } from './ProfileRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, version } = useServices().platform.config;
  const hasPartner = useHasPartner();
  const language = useLanguage();
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen header={<Header title={t('settings.title')} />} hasMargins={false}>
      {hasPartner && <NotificationBanner />}
      <ProfileRow onPress={() => navigation.navigate('Profile')} />
      {hasPartner ? (
        <Section title={t('settings.sections.pair')}>
          <PairRows />
          <SubscriptionRow />
          <RestoreHistoryRow />
        </Section>
      ) : (
        <SubscriptionRow />
      )}
      <Section title={t('settings.sections.phone')}>
        <Row
          title={t('settings.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <AppearanceRow />
        <Row
          title={t('settings.language.title')}
          value={language.nativeName}
          hasChevron
          onPress={() => navigation.navigate('Language')}
        />
        <DeliverySettingRows />
      </Section>
      <Section title={t('settings.sections.about')}>
        <Row
          title={t('settings.howItWorks.title')}
          hasChevron
          onPress={() => navigation.navigate('HowItWorks')}
        />
        <Row role="link" title={t('settings.terms')} hasChevron onPress={() => openUrl(termsUrl)} />
      </Section>
      <AccountSection />
      <View style={styles.version}>
        <Logo size={32} />
        <Text variant="caption" color="textSecondary">
          {t('settings.version', { version })}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
});
