import type { ResourceKey } from 'i18next';
import type { LanguageCode } from './languages';

export type TranslationLoaders = Partial<
  Record<LanguageCode, () => Promise<{ default: ResourceKey }>>
>;

/**
 * One dynamic import for each translation, so that only the active one is evaluated. English is the
 * fallback and is always loaded. A language without an entry is not offered.
 */
export const TRANSLATION_LOADERS: TranslationLoaders = {};
