import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import Share from 'react-native-share';
import type { FileExporter } from '../../platform/media';
import { convertPathToUri } from './file-uri';

export function createFileExporter(): FileExporter {
  return {
    async saveToGallery(path, type) {
      await CameraRoll.saveAsset(convertPathToUri(path), {
        type: type === 'image' ? 'photo' : 'video',
      });
    },

    async shareFile(path, mimeType) {
      await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
    },
  };
}
