import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createImmediateLayout } from '../../dev/stand-ins/immediate-layout';
import { LocalizationService } from '../../src/i18n/localization-service';
import { PreferencesService } from '../../src/preferences/preferences-service';
import { HOUR_MS } from '../../src/utils/time';

// As on Hermes. Vitest runs this before the imports.
vi.hoisted(() => delete Intl.PluralRules);

async function startLocalization(languageTag) {
  const deviceLocale = createStore(() => ({ languageTags: [languageTag], uses24HourClock: true }));
  const layout = createImmediateLayout();
  const preferences = new PreferencesService({ getItem: async () => null, setItem: vi.fn() });
  const { i18n, store } = new LocalizationService({ deviceLocale, layout }, preferences);
  await vi.waitUntil(() => store.getState().isReady, { interval: 1, timeout: 30_000 });
  return { i18n, store, deviceLocale, layout, preferences };
}

describe('LocalizationService', () => {
  it('loads only the active language and the English fallback', async () => {
    const { i18n } = await startLocalization('pl-PL');
    expect(Object.keys(i18n.store.data)).toEqual(['en', 'pl']);
  });

  it('follows a change of the phone language', async () => {
    const { i18n, deviceLocale } = await startLocalization('en');
    deviceLocale.setState({ languageTags: ['zh-TW'] });
    await expect.poll(() => i18n.t('common.back')).toBe('返回');
  });

  it('follows the override', async () => {
    const { i18n, preferences } = await startLocalization('pl');
    await preferences.updatePreferences({ language: 'ru' });
    await expect.poll(() => i18n.t('common.back')).toBe('Назад');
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
    ['ru', 2, '2 часа'],
    ['ru', 5, '5 часов'],
    ['pl', 3, '3 godziny'],
    ['ar', 2, 'ساعتان'],
  ])(
    'selects the %s plural form for %i without native Intl.PluralRules',
    async (language, hourCount, expected) => {
      const { store } = await startLocalization(language);
      expect(store.getState().formatters.formatDuration(hourCount * HOUR_MS)).toBe(expected);
    },
  );
});
