import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeSheet } from '../../components';
import { useChat, usePartner } from '../../hooks';

/** A sheet instead of a toast, because the refusal can arrive while nobody looks at the phone. */
export function UnsendRefusedSheet(): ReactElement {
  const { t } = useTranslation();
  const { unsendRefused } = useChat().delivery.sender;
  const { name } = usePartner();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => unsendRefused.subscribe(() => setIsOpen(true)), [unsendRefused]);

  return (
    <NoticeSheet
      isOpen={isOpen}
      title={t('chat.unsendRefusedTitle')}
      description={t('chat.unsendRefused', { name })}
      onClose={() => setIsOpen(false)}
    />
  );
}
