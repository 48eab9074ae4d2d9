import type { FileExporter, ImageProcessor, MediaFile, Pickers } from '../../../src/platform/media';
import { shrinkToFit } from '../../../src/utils/geometry';
import { SECOND_MS } from '../../../src/utils/time';
import type { BrowserFileStorage } from './browser-file-storage';
import { encodeJpeg, loadVideo } from './media-elements';

function chooseFiles(options: { accept?: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export function createBrowserPickers(files: BrowserFileStorage): Pickers {
  async function importMedia(file: File): Promise<MediaFile> {
    const path = await files.writeTemporaryBlob(file);
    const fields = { path, mimeType: file.type, size: file.size };
    if (!file.type.startsWith('video/')) return { ...fields, type: 'image' };
    const { duration } = await loadVideo(files.getFileUri(path));
    return { ...fields, type: 'video', durationMs: duration * SECOND_MS };
  }

  return {
    async pickMedia({ includesVideos, maxCount }) {
      const accept = includesVideos ? 'image/*,video/*' : 'image/*';
      const chosenFiles = await chooseFiles({ accept, multiple: maxCount > 1 });
      return Promise.all(chosenFiles.slice(0, maxCount).map(importMedia));
    },

    async pickDocuments() {
      return (await chooseFiles({ multiple: true })).map((file) => ({
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        size: file.size,
        copyToTemporaryFile: () => files.writeTemporaryBlob(file),
      }));
    },
  };
}

export function createBrowserImageProcessor(files: BrowserFileStorage): ImageProcessor {
  return {
    async renderJpeg({ type, path }, { maxDimension, quality }) {
      const source = await createImageBitmap(
        type === 'image' ? await files.readBlob(path) : await loadVideo(files.getFileUri(path)),
      );
      const jpeg = await encodeJpeg(source, shrinkToFit(source, maxDimension), quality);
      const bytes = new Uint8Array(await jpeg.arrayBuffer());
      return { bytes, sourceWidth: source.width, sourceHeight: source.height };
    },
  };
}

/** Both the gallery and the share sheet are the browser's downloads. */
export function createBrowserFileExporter(files: BrowserFileStorage): FileExporter {
  function downloadFile(path: string): Promise<void> {
    const link = document.createElement('a');
    link.href = files.getFileUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    return Promise.resolve();
  }
  return { saveToGallery: downloadFile, shareFile: downloadFile };
}
