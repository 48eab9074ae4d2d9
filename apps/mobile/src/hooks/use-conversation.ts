import { useStore } from 'zustand';
import { getPartnerLabel, type ConversationRecord } from '../messaging/conversation-record';
import { useOptionalStore } from './use-optional-store';
import { useChat, useServiceScopes } from './use-services';

/** The record changes with every envelope, so `select` should return only what is rendered. */
export function useConversation<Value>(select: (record: ConversationRecord) => Value): Value {
  return useStore(useChat().conversation.store, select);
}

export function usePartner(): { name: string; photo: string | null } {
  return {
    name: useConversation(getPartnerLabel),
    photo: useConversation((record) => record.partnerProfile?.photo ?? null),
  };
}

/** Whether the partner left, which makes the history read-only. */
export function useHasEnded(): boolean {
  return useConversation((record) => record.hasEnded);
}

/** False before pairing and after the partner left. */
export function useHasPartner(): boolean {
  const { chat } = useServiceScopes();
  return useOptionalStore(chat?.conversation.store, (record) => !record.hasEnded) ?? false;
}
