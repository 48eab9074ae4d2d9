import type { TFunction } from 'i18next';

export function getErrorText(t: TFunction, error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  if (code === 'rate_limited') return t('errors.rateLimited');
  return t(code === 'network_error' ? 'errors.network' : 'errors.unknown');
}
