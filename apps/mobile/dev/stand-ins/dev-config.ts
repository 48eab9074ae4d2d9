import type { AppConfig } from '../../src/platform/device';

export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    version: '1.0.0',
  };
}
