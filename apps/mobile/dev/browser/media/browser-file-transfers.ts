import axios from 'axios';
import type { FileTransfers } from '../../../src/platform/media';
import type { BrowserFileStorage } from './browser-file-storage';

export function createBrowserFileTransfers(files: BrowserFileStorage): FileTransfers {
  const http = axios.create({ responseType: 'blob', validateStatus: null });
  return {
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const { status, data } = await http.put<Blob>(url, await files.readBlob(path), {
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        signal,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: await data.text() };
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      const { status, data } = await http.get<Blob>(url, {
        headers,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status !== 200) return { status, body: await data.text() };
      await files.writeBlob(path, data);
      return { status, body: '' };
    },
  };
}
