import { z } from 'zod';
import type { PushPayload } from '../../platform/push';

const payloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message') }),
  z.object({ type: z.literal('ring'), callId: z.string(), kind: z.enum(['voice', 'video']) }),
  z.object({ type: z.literal('cancel'), callId: z.string() }),
]);

/** Returns null for a payload that this version of the app does not know. */
export function parsePayload(value: unknown): PushPayload | null {
  return payloadSchema.safeParse(value).data ?? null;
}
