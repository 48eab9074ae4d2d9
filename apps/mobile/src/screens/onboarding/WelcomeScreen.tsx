import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Headline, Logo, ScrollScreen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const WORDMARK = 'twonook';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('onboarding.welcome.continue')}
            onPress={() => navigation.navigate('Email')}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {t('onboarding.welcome.promise')}
          </Text>
        </>
      }
    >
      <Logo size={112} />
      <Headline variant="wordmark" isLatin style={styles.wordmark}>
        {WORDMARK}
      </Headline>
      <Text variant="header" weight={400} color="textSecondary" isCentered>
        {t('onboarding.welcome.tagline')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  wordmark: { writingDirection: 'ltr' },
});
