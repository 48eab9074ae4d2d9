import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type NoticeSheetProps = Required<Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'description'>>;

/** Explains something that needs no decision. */
export function NoticeSheet(props: NoticeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...props} hasMargins>
      <Button variant="secondary" label={t('common.close')} onPress={props.onClose} />
    </Sheet>
  );
}
