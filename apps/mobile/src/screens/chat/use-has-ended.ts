import { useStore } from 'zustand';
import { useChat } from '../../hooks';

/** Whether the partner left, which makes the history read-only. */
export function useHasEnded(): boolean {
  return useStore(useChat().conversation.store, (record) => record.hasEnded);
}
