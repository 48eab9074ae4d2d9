import { useStore } from 'zustand';
import { getPartnerLabel } from '../messaging/conversation-record';
import { useChat } from './use-services';

export function usePartner(): { name: string; photo: string | null } {
  const { store } = useChat().conversation;
  return {
    name: useStore(store, getPartnerLabel),
    photo: useStore(store, (record) => record.partnerProfile?.photo ?? null),
  };
}
