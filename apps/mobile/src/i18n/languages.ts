import type { LayoutDirection } from '../platform/layout';

export interface Language {
  nativeName: string;
  isLatin: boolean;
  direction: LayoutDirection;
  /** False where `textTransform` misspells words: it ignores the language, and drops the dot of İ. */
  canUppercase?: boolean;
}

/** In the order of the language list: by script, then by native name. */
export const LANGUAGES = {
  id: { nativeName: 'Bahasa Indonesia', isLatin: true, direction: 'ltr' },
  cs: { nativeName: 'Čeština', isLatin: true, direction: 'ltr' },
  da: { nativeName: 'Dansk', isLatin: true, direction: 'ltr' },
  de: { nativeName: 'Deutsch', isLatin: true, direction: 'ltr' },
  en: { nativeName: 'English', isLatin: true, direction: 'ltr' },
  es: { nativeName: 'Español', isLatin: true, direction: 'ltr' },
  fr: { nativeName: 'Français', isLatin: true, direction: 'ltr' },
  it: { nativeName: 'Italiano', isLatin: true, direction: 'ltr' },
  nl: { nativeName: 'Nederlands', isLatin: true, direction: 'ltr' },
  pl: { nativeName: 'Polski', isLatin: true, direction: 'ltr' },
  'pt-BR': { nativeName: 'Português (Brasil)', isLatin: true, direction: 'ltr' },
  fi: { nativeName: 'Suomi', isLatin: true, direction: 'ltr' },
  sv: { nativeName: 'Svenska', isLatin: true, direction: 'ltr' },
  vi: { nativeName: 'Tiếng Việt', isLatin: true, direction: 'ltr' },
  tr: { nativeName: 'Türkçe', isLatin: true, direction: 'ltr', canUppercase: false },
  el: { nativeName: 'Ελληνικά', isLatin: false, direction: 'ltr' },
  ru: { nativeName: 'Русский', isLatin: false, direction: 'ltr' },
  uk: { nativeName: 'Українська', isLatin: false, direction: 'ltr' },
  he: { nativeName: 'עברית', isLatin: false, direction: 'rtl' },
  ar: { nativeName: 'العربية', isLatin: false, direction: 'rtl' },
  hi: { nativeName: 'हिन्दी', isLatin: false, direction: 'ltr' },
  ko: { nativeName: '한국어', isLatin: false, direction: 'ltr' },
  ja: { nativeName: '日本語', isLatin: false, direction: 'ltr' },
  'zh-Hans': { nativeName: '简体中文', isLatin: false, direction: 'ltr' },
  'zh-Hant': { nativeName: '繁體中文', isLatin: false, direction: 'ltr' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const DEFAULT_LANGUAGE = 'en';

export function isLanguageCode(code: string): code is LanguageCode {
  return code in LANGUAGES;
}

export const LANGUAGE_CODES = Object.keys(LANGUAGES).filter(isLanguageCode);
