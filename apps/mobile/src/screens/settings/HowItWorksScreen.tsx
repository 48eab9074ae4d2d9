import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Header, Icon, ScrollScreen, Text } from '../../components';
import { useOpenUrl, useServices } from '../../hooks';
import { spacing } from '../../theme';

const TOPICS = [
  { name: 'encryption', icon: Lock },
  { name: 'metadata', icon: Eye },
  { name: 'retention', icon: Hourglass },
  { name: 'calls', icon: Phone },
  { name: 'renewal', icon: KeyRound },
  { name: 'verification', icon: ScanLine },
] as const;

export function HowItWorksScreen(): ReactElement {
  const { t } = useTranslation();
  const { privacyUrl } = useServices().platform.config;
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen
      header={<Header title={t('settings.howItWorks.title')} />}
      footer={
        <Button
          variant="secondary"
          label={t('settings.privacyPolicy')}
          onPress={() => openUrl(privacyUrl)}
        />
      }
      contentStyle={styles.content}
    >
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={styles.topic}>
          <Icon icon={icon} color="textAccent" />
          <View style={styles.texts}>
            <Text role="heading" variant="header">
              {t(`settings.howItWorks.${name}.title`)}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {t(`settings.howItWorks.${name}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingVertical: spacing.xl },
  topic: { flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
