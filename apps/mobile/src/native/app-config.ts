import type { AppConfig } from '../platform/device';
import NativeBuildConfig from './specs/NativeBuildConfig';

const URL_FIELDS = ['apiUrl', 'termsUrl', 'privacyUrl'] as const;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+\S*$/;

/** Reads the values that Gradle or Xcode compiled into the app. */
export function readAppConfig(): AppConfig {
  const values = NativeBuildConfig.getValues();
  const invalidFields = URL_FIELDS.filter((field) => !HTTPS_URL_PATTERN.test(values[field]));
  if (invalidFields.length > 0) {
    throw new Error(`Build configuration needs an HTTPS URL for: ${invalidFields.join(', ')}`);
  }
  return { ...values, apiUrl: values.apiUrl.replace(/\/+$/, '') };
}
