import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announceText, useChat, useFormatters, useIsScreenVisible, usePartner } from '../../hooks';
import { describeMessage } from './message-text';

/** Has the screen reader speak each message that arrives while the chat is showing. */
export function useNewMessageAnnouncements(): void {
  const { t } = useTranslation();
  const { timeline } = useChat();
  const isChatVisible = useIsScreenVisible();
  const formatters = useFormatters();
  const partnerLabel = usePartner().name;

  useEffect(
    () =>
      timeline.store.subscribe(({ messages, hasNewer, unreadCount }, previous) => {
        const count = unreadCount - previous.unreadCount;
        if (count <= 0 || !isChatVisible) return;
        const latest = messages.filter(({ fromMe, type }) => !fromMe && type !== 'system').at(-1);
        announceText(
          latest && count === 1 && !hasNewer
            ? describeMessage(t, formatters, partnerLabel, latest)
            : t('chat.unreadCount', { count }),
        );
      }),
    [t, timeline, isChatVisible, formatters, partnerLabel],
  );
}
