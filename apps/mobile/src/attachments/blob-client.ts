import { getBlobLength } from '@twonook/crypto';
import {
  ApiError,
  createNetworkError,
  hasErrorCode,
  isApiErrorBody,
  isSessionError,
} from '../api/api-error';
import type { Credentials } from '../api/http-client';
import type { Platform } from '../platform';
import type { FileTransfers, TransferResponse } from '../platform/media';
import { MINUTE_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { type BlobReference, type EncryptedBlob, verifyBlob } from './blob-encryption';
import { createTemporaryFile } from './temporary-files';

export const IDLE_TIMEOUT_MS = MINUTE_MS;

export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function convertRefusal({ status, body }: TransferResponse): ApiError {
  // A reverse proxy answers with HTML or with no body.
  const parsedBody: unknown = body.startsWith('{') ? JSON.parse(body) : null;
  return new ApiError(
    isApiErrorBody(parsedBody)
      ? parsedBody
      : { code: 'internal_error', detail: `HTTP status ${status}` },
  );
}

/** Moves encrypted files to and from the server. An abort rejects as a `network_error`. */
export class BlobClient {
  constructor(
    private readonly platform: Platform,
    private readonly credentials: Credentials,
  ) {}

  async uploadBlob(blob: EncryptedBlob, options: TransferOptions): Promise<void> {
    try {
      await this.transferFile('uploadFile', blob, options);
    } catch (error) {
      // An earlier attempt was stored although its response was lost.
      if (!hasErrorCode(error, 'blob_exists')) throw error;
    }
  }

  /** Returns the path of a temporary file, every chunk of which is authenticated. */
  downloadBlob(reference: BlobReference, options: TransferOptions): Promise<string> {
    const file = { name: 'blob', size: getBlobLength(reference.size) };
    return createTemporaryFile(this.platform.files, file, async (path) => {
      await this.transferFile('downloadFile', { reference, path }, options);
      await verifyBlob(this.platform, { reference, path });
    });
  }

  private async transferFile(
    method: keyof FileTransfers,
    blob: EncryptedBlob,
    options: TransferOptions,
  ): Promise<void> {
    const response = await this.sendRequest(method, blob, options);
    if (response.status < 300) return;
    const error = convertRefusal(response);
    if (isSessionError(error)) this.credentials.onRejected(error);
    throw error;
  }

  private async sendRequest(
    method: keyof FileTransfers,
    { reference, path }: EncryptedBlob,
    { signal, onProgress }: TransferOptions,
  ): Promise<TransferResponse> {
    if (signal.aborted) throw createNetworkError(`${method} was aborted`);
    const { config, clock, fileTransfers } = this.platform;
    const blobLength = getBlobLength(reference.size);
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const idleTimer = new Timer(clock, abortRequest);
    signal.addEventListener('abort', abortRequest);
    idleTimer.start(IDLE_TIMEOUT_MS);
    try {
      return await fileTransfers[method]({
        url: `${config.apiUrl}/blobs/${encodeURIComponent(reference.blobKey)}`,
        headers: { Authorization: `Bearer ${this.credentials.token}` },
        path,
        signal: controller.signal,
        onProgress(byteCount) {
          idleTimer.start(IDLE_TIMEOUT_MS);
          onProgress?.(Math.min(1, byteCount / blobLength));
        },
      });
    } catch {
      throw createNetworkError(`${method} got no response`);
    } finally {
      idleTimer.stop();
      signal.removeEventListener('abort', abortRequest);
    }
  }
}
