import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      hasMargins={false}
      footer={<Button label={t('common.continue')} onPress={onRetry} />}
    >
      <EmptyState icon={LifeBuoy} title={t('errors.crashTitle')} body={t('errors.crashBody')} />
    </ScrollScreen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error. The way back mounts them again from their start. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    logError('render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
