import { encodeBase64 } from '@twonook/crypto';
import type { MediaPlatform } from '../platform/media';

const PROFILE_PHOTO_OPTIONS = { maxDimension: 320, quality: 70 };

/** Lets the user pick a photo. Resolves to a small base64 JPEG of it, or to null on cancel. */
export async function pickProfilePhoto(platform: MediaPlatform): Promise<string | null> {
  const [photo] = await platform.pickers.pickMedia({ includesVideos: false, maxCount: 1 });
  if (!photo) return null;
  try {
    const jpeg = await platform.imageProcessor.renderJpeg(photo, PROFILE_PHOTO_OPTIONS);
    return encodeBase64(jpeg.bytes);
  } finally {
    await platform.files.deletePath(photo.path);
  }
}
