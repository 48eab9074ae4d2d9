import { z } from 'zod';

/** What a phone needs to fetch, decrypt and present a file. It travels inside the envelope. */
export const attachmentDescriptorSchema = z.object({
  blobKey: z.uuid(),
  fileKey: z.base64(),
  noncePrefix: z.base64(),
  name: z.string(),
  size: z.int().nonnegative(),
  mimeType: z.string(),
  durationMs: z.number().nonnegative().optional(),
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
  /** A small JPEG. */
  thumbnail: z.base64().optional(),
  /** A voice note's levels, each from 0 to 100. */
  waveform: z.array(z.int().min(0).max(100)).optional(),
});

export type AttachmentDescriptor = z.infer<typeof attachmentDescriptorSchema>;

export type TransferState =
  /** Holds its message in the outbox. */
  | 'uploading'
  /** Downloads by itself when the network allows it. */
  | 'notDownloaded'
  | 'downloadCancelled'
  | 'downloadFailed'
  /** The server has no blob for it: it expired, or the message came with a restored history. */
  | 'unavailable'
  /** The file is on this phone, and nothing is left to transfer. */
  | 'complete';

export interface Attachment extends AttachmentDescriptor {
  transferState: TransferState;
}

export interface AttachmentTable {
  messageId: string;
  /** An AttachmentDescriptor as JSON. */
  descriptor: string;
  transferState: TransferState;
}

export function hasLocalFile({ transferState }: Attachment): boolean {
  return transferState === 'uploading' || transferState === 'complete';
}
