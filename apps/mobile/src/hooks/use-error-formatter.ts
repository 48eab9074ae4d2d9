import { useTranslation } from 'react-i18next';
import { getErrorText } from '../i18n/error-text';
import { useFormatters } from './use-localization';

/** Returns a function that gives what to tell the user about an error. */
export function useErrorFormatter(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (error) => getErrorText(t, formatters, error);
}
