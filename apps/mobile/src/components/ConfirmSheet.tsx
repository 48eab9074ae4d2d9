import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/use-async-action';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'description'> {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
  ...props
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAsyncAction('confirmAction', async () => {
    await onConfirm();
    onClose();
  });

  function handleClose(): void {
    confirmation.clearError();
    onClose();
  }

  return (
    <Sheet {...props} hasMargins onClose={handleClose}>
      {children}
      <ErrorText text={confirmation.errorText} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        disabled={confirmation.isPending}
        onPress={handleClose}
      />
    </Sheet>
  );
}
