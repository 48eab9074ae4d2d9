import { useMemo } from 'react';
import type { DeviceKey } from '../../api/types';
import { useChat, useConversation } from '../../hooks';
import { getDisplayedPartnerKey } from '../../messaging/keys/verification-service';

/** The safety code on screen, with the key that it was computed from. */
export function useSafetyCode(): { partnerKey: DeviceKey; safetyCode: string[] } {
  const { verification } = useChat();
  const partnerKey = useConversation(getDisplayedPartnerKey);
  const safetyCode = useMemo(
    () => verification.getSafetyCode(partnerKey),
    [verification, partnerKey],
  );
  return { partnerKey, safetyCode };
}
