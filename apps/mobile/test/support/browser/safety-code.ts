import encodeQr from 'qr';
import type { TestPhone } from './test-phone';

export const MISMATCHED_QR_TEXT = `twonook:safety:1:${'12345'.repeat(12)}`;

export async function showImageToCamera(
  phone: TestPhone,
  mimeType: string,
  bytes: Uint8Array,
): Promise<void> {
  const url = `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`;
  await phone.page.evaluate((imageUrl) => window.phone.platform.camera.showPicture(imageUrl), url);
}

export function showQrCodeToCamera(phone: TestPhone, text: string): Promise<void> {
  return showImageToCamera(phone, 'image/gif', encodeQr(text, 'gif', { scale: 6, border: 4 }));
}
