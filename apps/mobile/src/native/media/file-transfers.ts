import { downloadFile, stopDownload, stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import { z } from 'zod';
import type { FileTransfers, TransferRequest, TransferResponse } from '../../platform/media';
import { SECOND_MS } from '../../utils/time';

const CONTENT_TYPE = 'application/octet-stream';
const PROGRESS_INTERVAL_MS = 100;
const TIMEOUT_MS = 60 * SECOND_MS;

/** On iOS, an upload that got no response resolves without `statusCode`. */
const resultSchema = z
  .object({ statusCode: z.number(), body: z.string().nullish() })
  .transform(({ statusCode, body }) => ({ status: statusCode, body: body ?? '' }));

/** `uploadFiles` rejects for a status from 400, with the response in the error's `result`. */
function getRejectedResult(error: unknown): unknown {
  if (error instanceof Error && 'result' in error) return error.result;
  throw error;
}

function startUpload(request: TransferRequest): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = uploadFiles({
      toUrl: request.url,
      method: 'PUT',
      headers: { ...request.headers, 'Content-Type': CONTENT_TYPE },
      binaryStreamOnly: true,
      files: [{ filename: 'blob', filepath: request.path, filetype: CONTENT_TYPE }],
      // Every upload's events reach every listener.
      progress: (event) => {
        if (event.jobId === jobId && !request.signal.aborted) {
          request.onProgress(event.totalBytesSent);
        }
      },
    });
    request.signal.addEventListener('abort', () => {
      // On Android the upload continues. The server later deletes the unreferenced blob.
      stopUpload(jobId);
      reject(new Error('the upload was aborted'));
    });
    promise
      .catch(getRejectedResult)
      .then((result) => resultSchema.parse(result))
      .then(resolve, reject);
  });
}

function startDownload(request: TransferRequest): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: request.url,
      toFile: request.path,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: (event) => request.onProgress(event.bytesWritten),
      // On iOS, `promise` never settles after an interruption that could be resumed.
      resumable: () => reject(new Error('the download was interrupted')),
    });
    request.signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(new Error('the download was aborted'));
    });
    promise.then((result) => resultSchema.parse(result)).then(resolve, reject);
  });
}

export function createFileTransfers(): FileTransfers {
  return { uploadFile: startUpload, downloadFile: startDownload };
}
