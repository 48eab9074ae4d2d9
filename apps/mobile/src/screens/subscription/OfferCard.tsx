import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Spinner, Text } from '../../components';
import { useAnnouncement } from '../../hooks';
import type { Product } from '../../platform/billing';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { Offer } from './use-offer';

/** The height with a price, so that the layout does not move when the price arrives. */
const CARD_HEIGHT = 72;

function Notice({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="status" style={styles.card}>
      <Icon icon={icon} color="textAccent" />
      <Text variant="secondary" style={styles.texts}>
        {text}
      </Text>
    </View>
  );
}

/** The stores require the renewal price to be more prominent than the trial. */
function Price({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayPrice, isTrialEligible } = product;
  return (
    <View accessible style={styles.card}>
      <View style={styles.texts}>
        <Text variant="header">{t('subscription.price', { price: displayPrice })}</Text>
        <Text variant="secondary" color="textSecondary">
          {isTrialEligible ? t('subscription.trialNote') : t('subscription.cancelNote')}
        </Text>
      </View>
      <Icon icon={CircleCheck} color="textAccent" />
    </View>
  );
}

interface OfferCardProps {
  offer: Offer;
  /** Replaces the offer while a purchase is incomplete. */
  waitingText: string | null;
}

export function OfferCard({ offer, waitingText }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (waitingText) return <Notice icon={Clock} text={waitingText} />;
  switch (offer.status) {
    case 'ready':
      return <Price product={offer.product} />;
    case 'offline':
      return <Notice icon={WifiOff} text={t('subscription.offline')} />;
    case 'unavailable':
      return <Notice icon={Store} text={t('subscription.outcomes.storeUnavailable')} />;
    case 'loading':
      return (
        <View style={styles.card}>
          <Spinner />
        </View>
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
