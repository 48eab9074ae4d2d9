import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from './languages';

const APP_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ANDROID_QUALIFIERS = {
  he: 'iw',
  id: 'in',
  'pt-BR': 'pt-rBR',
  'zh-Hans': 'b+zh+Hans',
  'zh-Hant': 'b+zh+Hant',
};

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function readTexts(language) {
  return new Map(listEntries(JSON.parse(readAppFile(`src/i18n/locales/${language}.json`))));
}

/** A form for one exact number can spell that number out, so only other forms need `count`. */
function listPlaceholders(key, text) {
  const placeholders = text.match(/\{\{.*?\}\}|<\w+\/>/g) ?? [];
  const canOmitCount = /_(zero|one|two)$/.test(key);
  return placeholders.filter((name) => !(canOmitCount && name.includes('count'))).sort();
}

/** Returns a pattern for each quoted key in the source. A template's expression is a wildcard. */
function listUsedKeyPatterns() {
  return readdirSync(path.join(APP_DIRECTORY, 'src'), { recursive: true })
    .filter((file) => /(?<!\.test|\.jest|\.d)\.tsx?$/.test(file))
    .flatMap((file) => [...readAppFile(`src/${file}`).matchAll(/['"`](\w+\.[\w.${}]+)['"`]/g)])
    .map(([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+')}$`));
}

function listMatches(relativePath, pattern) {
  return readAppFile(relativePath).match(pattern)?.sort();
}

const englishTexts = readTexts(DEFAULT_LANGUAGE);

it('the source uses every key', () => {
  const patterns = listUsedKeyPatterns();
  const keys = [...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

describe.each(LANGUAGE_CODES.filter((code) => code !== DEFAULT_LANGUAGE))('%s', (language) => {
  it('has the keys of English, in all of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(new Set(readTexts(language).keys())).toEqual(new Set(expectedKeys));
  });

  it('keeps every placeholder', () => {
    for (const [key, text] of readTexts(language)) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect(listPlaceholders(key, text), key).toEqual(listPlaceholders(key, englishText));
    }
  });

  it('has every iOS text', () => {
    const listKeys = (code) =>
      listMatches(`ios/Twonook/${code}.lproj/InfoPlist.strings`, /^"\w+"/gm);
    expect(listKeys(language)).toEqual(listKeys(DEFAULT_LANGUAGE));
  });

  it('has every Android text', () => {
    const listKeys = (directory) =>
      listMatches(`android/app/src/main/res/${directory}/strings.xml`, /name="\w+">/g);
    const qualifier = ANDROID_QUALIFIERS[language] ?? language;
    expect(listKeys(`values-${qualifier}`)).toEqual(listKeys('values'));
  });
});
