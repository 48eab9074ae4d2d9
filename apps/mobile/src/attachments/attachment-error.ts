import { MAX_FILE_SIZE } from './limits';

export type AttachmentErrorCode =
  'file_too_large' | 'disk_full' | 'blob_corrupted' | 'media_unsupported';

export class AttachmentError extends Error {
  override readonly name = 'AttachmentError';

  constructor(
    readonly code: AttachmentErrorCode,
    detail: string,
  ) {
    super(detail);
  }
}

export function assertFileSize(size: number): void {
  if (size > MAX_FILE_SIZE) {
    throw new AttachmentError('file_too_large', `size ${size} exceeds ${MAX_FILE_SIZE} bytes`);
  }
}
