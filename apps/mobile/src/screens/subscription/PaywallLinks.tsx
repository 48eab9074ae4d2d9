import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spinner, Text, Touchable } from '../../components';
import { useOpenUrl, useServices } from '../../hooks';
import { sizes, spacing } from '../../theme';

function Link({ label, url }: { label: string; url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text variant="caption" weight={600}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PaywallLinksProps {
  canRestore: boolean;
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({
  canRestore,
  isRestoring,
  onRestore,
}: PaywallLinksProps): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useServices().platform.config;
  return (
    <View style={styles.links}>
      <Touchable
        aria-busy={isRestoring}
        disabled={!canRestore}
        onPress={onRestore}
        style={styles.link}
      >
        {isRestoring && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.link]}>
            <Spinner />
          </View>
        )}
        <Text
          variant="caption"
          weight={600}
          color={canRestore ? 'textPrimary' : 'textSecondary'}
          style={isRestoring && styles.hidden}
        >
          {t('subscription.restore')}
        </Text>
      </Touchable>
      <View style={styles.links}>
        <Link label={t('subscription.terms')} url={termsUrl} />
        <Link label={t('subscription.privacy')} url={privacyUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hidden: { opacity: 0 },
});
