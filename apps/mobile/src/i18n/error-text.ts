import type { ParseKeys, TFunction } from 'i18next';
import { ApiError, type ApiErrorCode } from '../api/api-error';
import { AttachmentError, type AttachmentErrorCode } from '../attachments/attachment-error';
import { MAX_FILE_SIZE } from '../attachments/limits';
import type { Formatters } from './formatters';

const API_TEXT_KEYS: Partial<Record<ApiErrorCode, ParseKeys>> = {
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
  quota_exceeded: 'media.errors.quotaExceeded',
};

const ATTACHMENT_TEXT_KEYS: Record<AttachmentErrorCode, ParseKeys> = {
  file_too_large: 'media.errors.tooLarge',
  disk_full: 'media.errors.diskFull',
  blob_corrupted: 'media.errors.corrupted',
  media_unsupported: 'media.errors.unsupported',
};

/** Returns what to tell the user about `error`. */
export function getErrorText(t: TFunction, formatters: Formatters, error: unknown): string {
  if (error instanceof AttachmentError) {
    return t(ATTACHMENT_TEXT_KEYS[error.code], { size: formatters.formatSize(MAX_FILE_SIZE) });
  }
  if (!(error instanceof ApiError)) return t('errors.unknown');
  const { code, attemptsLeft } = error;
  if (code === 'code_incorrect' && attemptsLeft !== undefined) {
    return attemptsLeft > 0
      ? t('errors.codeIncorrectWithTries', { count: attemptsLeft })
      : t('errors.tooManyAttempts');
  }
  return t(API_TEXT_KEYS[code] ?? 'errors.unknown');
}
