import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { FileTransfers, TransferRequest, TransferResponse } from '../../../src/platform/media';

function waitForResponse(clientRequest: ClientRequest): Promise<IncomingMessage> {
  return new Promise((resolve, reject) =>
    clientRequest.on('response', resolve).on('error', reject),
  );
}

function reportProgress(stream: Readable, onProgress: TransferRequest['onProgress']): Readable {
  let byteCount = 0;
  return stream.on('data', (chunk: Uint8Array) => onProgress((byteCount += chunk.length)));
}

export class NodeFileTransfers implements FileTransfers {
  async uploadFile(transfer: TransferRequest): Promise<TransferResponse> {
    const { url, path, signal, onProgress } = transfer;
    const headers = {
      ...transfer.headers,
      'Content-Type': 'application/octet-stream',
      'Content-Length': statSync(path).size,
    };
    const clientRequest = request(url, { method: 'PUT', headers, signal });
    const file = reportProgress(createReadStream(path), onProgress);
    file.on('error', (error) => clientRequest.destroy(error)).pipe(clientRequest);
    try {
      const response = await waitForResponse(clientRequest);
      return { status: Number(response.statusCode), body: await text(response) };
    } finally {
      file.destroy();
      clientRequest.destroy();
    }
  }

  async downloadFile(transfer: TransferRequest): Promise<TransferResponse> {
    const { url, headers, path, signal, onProgress } = transfer;
    const response = await waitForResponse(request(url, { headers, signal, agent: false }).end());
    const status = Number(response.statusCode);
    if (status !== 200) return { status, body: await text(response) };
    await pipeline(reportProgress(response, onProgress), createWriteStream(path));
    return { status, body: '' };
  }
}
