import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeSheet } from '../../components';
import { useChat, useConversation, useHasEnded, usePartner } from '../../hooks';
import { logRejection } from '../../utils/errors';

/** A sheet instead of a toast, because the refusal can arrive while nobody looks at the phone. */
export function UnsendRefusedSheet(): ReactElement {
  const { t } = useTranslation();
  const { messages } = useChat();
  const { name } = usePartner();
  const hasRefusedUnsend = useConversation((record) => record.hasRefusedUnsend === true);
  const hasEnded = useHasEnded();
  // Closes the sheet even when the dismissal cannot be saved.
  const [isDismissing, setIsDismissing] = useState(false);

  async function dismissSheet(): Promise<void> {
    setIsDismissing(true);
    await messages.dismissRefusedUnsend();
    setIsDismissing(false);
  }

  return (
    <NoticeSheet
      isOpen={hasRefusedUnsend && !isDismissing}
      title={t('chat.unsendRefusedTitle')}
      description={t(hasEnded ? 'chat.unsendRefusedAfterEnd' : 'chat.unsendRefused', { name })}
      onClose={() => logRejection('dismissRefusedUnsend', dismissSheet())}
    />
  );
}
