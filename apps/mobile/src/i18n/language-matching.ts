import { DEFAULT_LANGUAGE, LANGUAGE_CODES, type LanguageCode } from './languages';

/** Android reports the withdrawn ISO 639 codes `iw` and `in`. All Portuguese gets `pt-BR`. */
const LANGUAGE_ALIASES: Partial<Record<string, LanguageCode>> = { iw: 'he', in: 'id', pt: 'pt-BR' };

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
const REGION_SUBTAG = /^([a-z]{2}|\d{3})$/;
const EXTENSION_SUBTAGS = /[-_][a-z][-_].*/;

export interface LanguageSelection {
  language: LanguageCode;
  /** `language` with the phone's region for it, such as `en-GB`. Formats dates and numbers. */
  locale: string;
}

function getChineseVariant(subtags: string[]): LanguageCode {
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

function parseLanguageTag(tag: string): { language: string; region: string | undefined } {
  const [primary = '', ...subtags] = tag.toLowerCase().replace(EXTENSION_SUBTAGS, '').split(/[-_]/);
  return {
    language:
      primary === 'zh' ? getChineseVariant(subtags) : (LANGUAGE_ALIASES[primary] ?? primary),
    region: subtags.find((subtag) => REGION_SUBTAG.test(subtag))?.toUpperCase(),
  };
}

/** Selects `override` when it is available, else the first available of the phone's `languageTags`. */
export function selectLanguage(
  languageTags: readonly string[],
  override: string | null,
): LanguageSelection {
  const preferredTags = languageTags.map(parseLanguageTag);
  const [language = DEFAULT_LANGUAGE] = [
    override,
    ...preferredTags.map((tag) => tag.language),
  ].flatMap((candidate) => LANGUAGE_CODES.filter((code) => code === candidate));
  const region = preferredTags.find((tag) => tag.language === language)?.region;
  return {
    language,
    locale: region ? `${language.replace(/-[A-Z]{2}$/, '')}-${region}` : language,
  };
}
