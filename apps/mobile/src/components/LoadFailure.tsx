import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState isError icon={CircleAlert} title={t('errors.loadFailed')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
