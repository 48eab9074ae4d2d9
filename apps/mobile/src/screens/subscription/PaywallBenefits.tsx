import type { LucideIcon } from 'lucide-react-native';
import EarOff from 'lucide-react-native/icons/ear-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar, Headline, Icon, Text } from '../../components';
import { useIsShortScreen, usePartner, useSession } from '../../hooks';
import { iconSizes, spacing } from '../../theme';

const AVATAR_SIZE = 72;

function Benefit({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.benefit}>
      <Icon icon={icon} size={iconSizes.md} color="textAccent" />
      <Text variant={isShortScreen ? 'secondary' : 'body'} style={styles.benefitText}>
        {text}
      </Text>
    </View>
  );
}

export function PaywallBenefits(): ReactElement {
  const { t } = useTranslation();
  const ownProfile = useStore(useSession().profile.store);
  const partner = usePartner();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={{ gap: isShortScreen ? spacing.sm : spacing.lg }}>
      {!isShortScreen && (
        <View style={styles.avatars}>
          <Avatar name={ownProfile.name ?? ''} photo={ownProfile.photo} size={AVATAR_SIZE} isOwn />
          <Avatar name={partner.name} photo={partner.photo} size={AVATAR_SIZE} />
        </View>
      )}
      <Headline variant={isShortScreen ? 'title' : 'headline'} style={styles.headline}>
        {t('subscription.headline')}
      </Headline>
      <Benefit icon={Video} text={t('subscription.benefits.unlimited')} />
      <Benefit icon={EarOff} text={t('subscription.benefits.encrypted')} />
      <Benefit
        icon={PhoneIncoming}
        text={t('subscription.benefits.partner', { name: partner.name })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  headline: { paddingBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
