import { decodeUtf8 } from '@twonook/crypto';
import { decodeQR, type Image } from 'qr/decode.js';

/** Returns the text of the QR code in `image`, which has four bytes a pixel with alpha last. */
export function findQrCode(image: Image): string | null {
  try {
    return decodeQR(image, { format: 'RGBA', textDecoder: decodeUtf8 });
  } catch {
    // decodeQR reports an image without a readable code by throwing.
    return null;
  }
}
