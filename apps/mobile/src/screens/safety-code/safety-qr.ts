const PREFIX = 'twonook:safety:1:';

export type ScanResult = 'match' | 'mismatch' | 'unrelated';

export function encodeSafetyQr(safetyCode: readonly string[]): string {
  return PREFIX + safetyCode.join('');
}

/** Any other QR code in view is `unrelated`, so that it raises no false alarm. */
export function compareSafetyQr(scannedText: string, safetyCode: readonly string[]): ScanResult {
  if (!scannedText.startsWith(PREFIX)) return 'unrelated';
  return scannedText === encodeSafetyQr(safetyCode) ? 'match' : 'mismatch';
}
