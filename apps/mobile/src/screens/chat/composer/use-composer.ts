import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '../../../database/message';
import { useChat, useServices } from '../../../hooks';
import { countExcessCharacters } from '../../../messaging/message-rules';
import { logError } from '../../../utils/errors';
import { useDraft } from './use-draft';

export interface ComposerOptions {
  replyTarget: Message | null;
  /** While set, the field holds this message's text, and the draft waits. */
  editTarget: Message | null;
  onCloseEdit: () => void;
  onSent: () => void;
}

interface ComposerState {
  text: string;
  excessCount: number;
  errorText: string | null;
  changeText: (text: string) => void;
  submitText: () => void;
}

export function useComposer({
  replyTarget,
  editTarget,
  onCloseEdit,
  onSent,
}: ComposerOptions): ComposerState {
  const { t } = useTranslation();
  const { messages, typing } = useChat();
  const { haptics } = useServices().platform;
  const [draft, setDraft] = useDraft();
  const [edit, setEdit] = useState({ messageId: editTarget?.id, text: '' });
  const [failureText, setFailureText] = useState<string | null>(null);

  if (edit.messageId !== editTarget?.id) {
    setEdit({ messageId: editTarget?.id, text: editTarget?.body ?? '' });
    setFailureText(null);
  }
  const text = editTarget ? edit.text : draft;
  const excessCount = countExcessCharacters(text);

  function changeText(nextText: string): void {
    setFailureText(null);
    if (editTarget) {
      setEdit({ messageId: editTarget.id, text: nextText });
      return;
    }
    setDraft(nextText);
    if (nextText !== '') typing.reportTyping();
  }

  function showFailure(reason: string): void {
    haptics.playEffect('error');
    setFailureText(reason);
  }

  async function saveEdit({ id, body }: Message): Promise<void> {
    if (text.trim() === body || (await messages.editMessage(id, text))) onCloseEdit();
    else showFailure(t('chat.editExpired'));
  }

  async function sendDraft(): Promise<void> {
    // Clearing before the write keeps what is typed during it, and stops a second tap.
    setDraft('');
    haptics.playEffect('selection');
    try {
      await messages.sendText(text, replyTarget?.id);
    } catch (error) {
      setDraft((typedSince) => (typedSince === '' ? text : `${text}\n${typedSince}`));
      throw error;
    }
    onSent();
  }

  function submitText(): void {
    if (excessCount > 0) {
      haptics.playEffect('error');
      return;
    }
    setFailureText(null);
    (editTarget ? saveEdit(editTarget) : sendDraft()).catch((error: unknown) => {
      logError('submitText', error);
      showFailure(t('chat.saveFailed'));
    });
  }

  const errorText = excessCount > 0 ? t('chat.tooLong') : failureText;
  return { text, excessCount, errorText, changeText, submitText };
}
