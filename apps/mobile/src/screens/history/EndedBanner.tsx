import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import type { EndReason } from '../../history/history-payloads';
import { usePartner } from '../../hooks';

interface EndedBannerProps {
  reason: EndReason;
  onClose: () => void;
}

export function EndedBanner({ reason, onClose }: EndedBannerProps): ReactElement {
  const { t } = useTranslation();
  const { name } = usePartner();
  return (
    <Banner
      icon={reason === 'completed' ? CircleCheck : RotateCcwClock}
      text={t(`history.ended.${reason}`, { name })}
      onClose={onClose}
    />
  );
}
