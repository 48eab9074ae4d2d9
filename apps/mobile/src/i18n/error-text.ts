import type { ParseKeys, TFunction } from 'i18next';
import { ApiError, type ApiErrorCode } from '../api/api-error';

const TEXT_KEYS: Partial<Record<ApiErrorCode, ParseKeys>> = {
  network_error: 'errors.network',
  rate_limited: 'errors.rateLimited',
  email_invalid: 'errors.emailInvalid',
  code_incorrect: 'errors.codeIncorrect',
  code_expired: 'errors.codeExpired',
  too_many_attempts: 'errors.tooManyAttempts',
  code_unknown: 'errors.codeUnknown',
  own_code: 'errors.ownCode',
  partner_already_paired: 'errors.partnerAlreadyPaired',
  already_paired: 'errors.alreadyPaired',
};

/** Returns what to tell the user about `error`. */
export function getErrorText(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');
  const { code, attemptsLeft } = error;
  if (code === 'code_incorrect' && attemptsLeft !== undefined) {
    return attemptsLeft > 0
      ? t('errors.codeIncorrectWithTries', { count: attemptsLeft })
      : t('errors.tooManyAttempts');
  }
  return t(TEXT_KEYS[code] ?? 'errors.unknown');
}
