import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { Message } from '../../../database/message';
import { useFormatters, useOpenUrl, usePartner } from '../../../hooks';
import { findLinks } from '../../../search/links';
import { describeMessage } from '../message-text';

/** A null handler is an action that the message does not offer. */
interface BubbleActions {
  openOptions: () => void;
  startReply: (() => void) | null;
  showOriginal: (() => void) | null;
}

/** Makes a bubble one screen reader item, with an action for each gesture and link. */
export function useBubbleAccessibility(
  message: Message,
  { openOptions, startReply, showOriginal }: BubbleActions,
): Pick<
  ViewProps,
  'accessible' | 'role' | 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const partnerLabel = usePartner().name;
  const openUrl = useOpenUrl();
  const actions = [
    { name: 'options', label: t('chat.actions.title'), handler: openOptions },
    { name: 'reply', label: t('chat.actions.reply'), handler: startReply },
    { name: 'original', label: t('chat.actions.showOriginal'), handler: showOriginal },
    ...findLinks(message.body ?? '').map(({ href, value }, index) => ({
      name: `link${index}`,
      label: value,
      handler: () => openUrl(href),
    })),
  ].filter(({ handler }) => handler !== null);

  return {
    accessible: true,
    role: 'group',
    'aria-label': describeMessage(t, formatters, partnerLabel, message),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.handler?.(),
  };
}
