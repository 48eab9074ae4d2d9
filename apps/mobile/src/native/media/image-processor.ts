import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Images } from 'react-native-nitro-image';
import { openFileSource } from '../../attachments/byte-source';
import { ByteReader } from '../../attachments/metadata/byte-reader';
import { UPRIGHT_ORIENTATION } from '../../attachments/metadata/exif';
import { JPEG_SIGNATURE, readJpegOrientation } from '../../attachments/metadata/jpeg';
import type { FileStorage, ImageProcessor, Jpeg, JpegOptions } from '../../platform/media';
import { shrinkToFit } from '../../utils/geometry';
import { convertPathToUri, convertUriToPath } from './file-uri';

const MAX_FRAME_DIMENSION = 1280;

/** To display an Exif orientation upright, mirror it if it is listed here, then rotate it. */
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
const CLOCKWISE_DEGREES: Record<number, number> = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 };

/** UIImage applies the Exif orientation, but Android's BitmapFactory ignores it. */
async function readUnappliedOrientation(files: FileStorage, path: string): Promise<number> {
  if (Platform.OS === 'ios') return UPRIGHT_ORIENTATION;
  const reader = new ByteReader(await openFileSource(files, path));
  const isJpeg = (await reader.readText(0, JPEG_SIGNATURE.length)) === JPEG_SIGNATURE;
  return isJpeg ? readJpegOrientation(reader) : UPRIGHT_ORIENTATION;
}

async function renderPhoto(files: FileStorage, path: string, options: JpegOptions): Promise<Jpeg> {
  const orientation = await readUnappliedOrientation(files, path);
  const degrees = CLOCKWISE_DEGREES[orientation] ?? 0;
  const source = await Images.loadFromFileAsync(path);
  try {
    const { width, height } = shrinkToFit(source, options.maxDimension);
    let image = await source.resizeAsync(width, height);
    if (MIRRORED_ORIENTATIONS.includes(orientation)) image = await image.mirrorHorizontallyAsync();
    if (degrees > 0) image = await image.rotateAsync(degrees);
    const { buffer } = await image.toEncodedImageDataAsync('jpg', options.quality);

    const isTransposed = degrees % 180 !== 0;
    return {
      bytes: new Uint8Array(buffer),
      sourceWidth: isTransposed ? source.height : source.width,
      sourceHeight: isTransposed ? source.width : source.height,
    };
  } finally {
    // A decoded photo takes tens of megabytes, which must not wait for garbage collection.
    source.dispose();
  }
}

export function createImageProcessor(files: FileStorage): ImageProcessor {
  return {
    async renderJpeg({ type, path }, options) {
      if (type === 'image') return renderPhoto(files, path, options);
      const frame = await createThumbnail({
        // The library takes a path on iOS, and treats a path as a remote URL on Android.
        url: Platform.OS === 'ios' ? path : convertPathToUri(path),
        maxWidth: MAX_FRAME_DIMENSION,
        maxHeight: MAX_FRAME_DIMENSION,
      });
      const framePath = convertUriToPath(frame.path);
      try {
        return await renderPhoto(files, framePath, options);
      } finally {
        await files.deletePath(framePath);
      }
    },
  };
}
