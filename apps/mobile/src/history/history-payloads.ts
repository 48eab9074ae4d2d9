import { z } from 'zod';
import { attachmentDescriptorSchema } from '../database/attachment';

const transferId = z.uuid();

/** What the restoring phone asks for next, and how far it has come in the current phase. */
const pullSchema = z.object({
  id: z.uuid(),
  /** Asks for the messages before this position, or is the position of `fileMessageId`. */
  sortKey: z.string(),
  /** Set in the second phase, which fetches one message's file at a time. */
  fileMessageId: z.uuid().nullable(),
  doneCount: z.uint32(),
  totalCount: z.uint32(),
});

const blobSchema = attachmentDescriptorSchema.pick({
  blobKey: true,
  fileKey: true,
  noncePrefix: true,
  size: true,
});

export const historyPayloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('historyRequest'), transferId }),
  z.object({
    type: z.literal('historyApproval'),
    transferId,
    messageCount: z.uint32(),
    includesFiles: z.boolean(),
  }),
  z.object({ type: z.literal('historyPull'), transferId, pull: pullSchema }),
  // A null blob means that there are no older messages, or that the file is not on that phone.
  z.object({ type: z.literal('historyBatch'), pullId: z.uuid(), blob: blobSchema.nullable() }),
  z.object({
    type: z.literal('historyEnd'),
    transferId,
    reason: z.enum(['completed', 'declined', 'cancelled']),
  }),
]);

export type HistoryPull = z.infer<typeof pullSchema>;
export type HistoryPayload = z.infer<typeof historyPayloadSchema>;
export type HistoryBatch = Extract<HistoryPayload, { type: 'historyBatch' }>;
export type EndReason = Extract<HistoryPayload, { type: 'historyEnd' }>['reason'];
