import { CachesDirectoryPath, readdir, unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { MediaFile, PickedDocument, Pickers } from '../../platform/media';
import { SECOND_MS } from '../../utils/time';
import { getFileSize, moveToTemporaryFile } from './file-storage';

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const DOCUMENT_FILE_NAME = 'document';

async function importAsset({ uri, type: mimeType, duration }: Asset): Promise<MediaFile> {
  if (!uri || !mimeType) throw new Error('the picked asset has no uri or no type');
  // AVFoundation takes a video's format from its extension.
  const path = await moveToTemporaryFile(uri, `picked${/\.\w+$/.exec(uri)?.[0] ?? ''}`);
  return {
    type: mimeType.startsWith('image/') ? 'image' : 'video',
    path,
    mimeType: mimeType === 'image/jpg' ? 'image/jpeg' : mimeType,
    size: await getFileSize(path),
    durationMs: duration === undefined ? undefined : duration * SECOND_MS,
  };
}

/** On Android, the picker copies each video into the cache twice and reports one copy. */
async function deleteUnreportedCopies(): Promise<void> {
  for (const name of await readdir(CachesDirectoryPath)) {
    if (name.startsWith(PICKER_FILE_PREFIX)) await unlink(`${CachesDirectoryPath}/${name}`);
  }
}

function convertDocument({ uri, name, type, size }: DocumentPickerResponse): PickedDocument {
  return {
    name: name ?? DOCUMENT_FILE_NAME,
    mimeType: type ?? 'application/octet-stream',
    size,
    async copyToTemporaryFile() {
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: DOCUMENT_FILE_NAME }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      return moveToTemporaryFile(copy.localUri, DOCUMENT_FILE_NAME);
    },
  };
}

export function createPickers(): Pickers {
  return {
    async pickMedia({ includesVideos, maxCount }) {
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: includesVideos ? 'mixed' : 'photo',
        selectionLimit: maxCount,
        // iOS then converts HEIC and HEVC, which not every Android phone can decode.
        assetRepresentationMode: 'compatible',
      });
      if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
      const mediaFiles = await Promise.all(assets.map(importAsset));
      await deleteUnreportedCopies();
      return mediaFiles;
    },

    async pickDocuments() {
      try {
        return (await pick({ mode: 'import', allowMultiSelection: true })).map(convertDocument);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
        throw error;
      }
    },
  };
}
