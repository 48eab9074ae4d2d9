import { describe, expect, it } from 'vitest';
import { selectLanguage } from './language-matching';

describe('selectLanguage', () => {
  it.each([
    ['de-AT', 'de', 'de-AT'],
    ['en_GB', 'en', 'en-GB'],
    ['es-419', 'es', 'es-419'],
    ['pt', 'pt-BR', 'pt-BR'],
    ['pt-PT', 'pt-BR', 'pt-PT'],
    ['iw-IL', 'he', 'he-IL'],
    ['in-ID', 'id', 'id-ID'],
    ['zh', 'zh-Hans', 'zh-Hans'],
    ['zh-TW', 'zh-Hant', 'zh-Hant-TW'],
    ['zh-Hans-HK', 'zh-Hans', 'zh-Hans-HK'],
    ['ar-u-nu-latn', 'ar', 'ar'],
  ])('maps %s to language %s and locale %s', (tag, language, locale) => {
    expect(selectLanguage([tag], null)).toEqual({ language, locale });
  });

  it('skips preferred languages that are not available', () => {
    expect(selectLanguage(['is-IS', 'da-DK', 'en-US'], null).language).toBe('da');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['is-IS'], null)).toEqual({
      language: 'en',
      locale: 'en',
    });
  });

  it('prefers the override to the phone language', () => {
    expect(selectLanguage(['en-US'], 'ja')).toEqual({
      language: 'ja',
      locale: 'ja',
    });
  });

  it('ignores an override that is not available', () => {
    expect(selectLanguage(['de-DE'], 'is').language).toBe('de');
  });
});
