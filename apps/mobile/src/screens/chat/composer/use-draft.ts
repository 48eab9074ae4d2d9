import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { useChat, useServices } from '../../../hooks';
import { logRejection } from '../../../utils/errors';

const SAVE_DELAY_MS = 400;

/** The composer's text. It is stored after a pause in typing and when the app leaves the screen. */
export function useDraft(): [string, Dispatch<SetStateAction<string>>] {
  const { conversation, messages } = useChat();
  const { clock, appState } = useServices().platform;
  const [draft, setDraft] = useState(conversation.store.getState().draft);

  const saveDraft = useEffectEvent(() => {
    if (draft !== conversation.store.getState().draft)
      logRejection('saveDraft', messages.saveDraft(draft));
  });
  useEffect(() => clock.setTimer(() => saveDraft(), SAVE_DELAY_MS), [clock, draft]);
  useEffect(() => appState.subscribe(() => saveDraft()), [appState]);

  return [draft, setDraft];
}
