import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DeviceKey } from '../../api/types';
import { useChat } from '../../hooks';
import { getDisplayedPartnerKey } from '../../messaging/verification-service';

/** The safety code on screen, with the key that it was computed from. */
export function useSafetyCode(): { partnerKey: DeviceKey; safetyCode: string[] } {
  const { conversation, verification } = useChat();
  const partnerKey = useStore(conversation.store, getDisplayedPartnerKey);
  const safetyCode = useMemo(
    () => verification.getSafetyCode(partnerKey),
    [verification, partnerKey],
  );
  return { partnerKey, safetyCode };
}
