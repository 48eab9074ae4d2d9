import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createImmediateLayout } from '../../dev/stand-ins/immediate-layout';
import { PreferencesService } from '../preferences/preferences-service';
import { DAY_MS } from '../utils/time';
import { LocalizationService } from './localization-service';

// As on Hermes. Vitest runs this before the imports.
vi.hoisted(() => delete Intl.PluralRules);

const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];

function createLoader(language) {
  const format = Object.fromEntries(PLURAL_CATEGORIES.map((name) => [`days_${name}`, name]));
  return vi.fn(async () => ({ default: { common: { back: `back in ${language}` }, format } }));
}

async function startLocalization(languageTag) {
  const loaders = Object.fromEntries(
    ['ar', 'pl', 'ru', 'zh-Hant'].map((code) => [code, createLoader(code)]),
  );
  const deviceLocale = createStore(() => ({ languageTags: [languageTag], uses24HourClock: true }));
  const layout = createImmediateLayout();
  const preferences = new PreferencesService({ getItem: async () => null, setItem: vi.fn() });
  const { i18n, store, availableLanguages } = new LocalizationService(
    { deviceLocale, layout },
    preferences,
    loaders,
  );
  await vi.waitUntil(() => store.getState().isReady, { interval: 1 });
  return { i18n, store, availableLanguages, loaders, deviceLocale, layout, preferences };
}

describe('LocalizationService', () => {
  it('offers only English and the languages with a translation', async () => {
    const { availableLanguages } = await startLocalization('en');
    expect(availableLanguages).toEqual(['en', 'pl', 'ru', 'ar', 'zh-Hant']);
  });

  it('loads only the active language', async () => {
    const { loaders } = await startLocalization('pl-PL');
    expect(Object.keys(loaders).filter((code) => loaders[code].mock.calls.length > 0)).toEqual([
      'pl',
    ]);
  });

  it('follows a change of the phone language', async () => {
    const { i18n, deviceLocale } = await startLocalization('en');
    deviceLocale.setState({ languageTags: ['zh-TW'] });
    await expect.poll(() => i18n.t('common.back')).toBe('back in zh-Hant');
  });

  it('follows the override', async () => {
    const { i18n, preferences } = await startLocalization('pl');
    await preferences.updatePreferences({ language: 'ru' });
    await expect.poll(() => i18n.t('common.back')).toBe('back in ru');
  });

  it('requests a right-to-left layout for Arabic', async () => {
    const { layout } = await startLocalization('ar-EG');
    expect(layout.store.getState().direction).toBe('rtl');
  });

  it('interpolates a name as plain text', async () => {
    const { i18n } = await startLocalization('en');
    const name = "<b>O'Neil & $t(common.back) {{name}}";
    expect(i18n.t('settings.unpair.action', { name })).toBe(`Unpair from ${name}`);
  });

  it('isolates the direction of a name in right-to-left text', async () => {
    const { i18n } = await startLocalization('ar');
    expect(i18n.t('settings.unpair.action', { name: 'Sam' })).toContain('\u2068Sam\u2069');
  });

  it.each([
    ['ru', 2, 'few'],
    ['ru', 5, 'many'],
    ['pl', 3, 'few'],
    ['ar', 2, 'two'],
  ])(
    'selects the %s plural form for %i without native Intl.PluralRules',
    async (language, dayCount, expected) => {
      const { store } = await startLocalization(language);
      expect(store.getState().formatters.formatDuration(dayCount * DAY_MS)).toBe(expected);
    },
  );
});
