// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type { PreferencesService } from '../preferences/preferences-service';
import { logError } from '../utils/errors';
import type { Unsubscribe } from '../utils/store';
import { createFormatters, type Formatters } from './formatters';
import { selectLanguage, type LanguageSelection } from './language-matching';
import { DEFAULT_LANGUAGE, LANGUAGES, type LanguageCode } from './languages';
import en from './locales/en.json';
import { TRANSLATION_LOADERS } from './translation-loaders';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export interface LocalizationState extends LanguageSelection {
  /** False until the first language is loaded. */
  isReady: boolean;
  formatters: Formatters;
}

/** Keeps the language, formats and layout direction in step with the phone and the override. */
export class LocalizationService {
  readonly i18n: I18n = createInstance();
  readonly store: StoreApi<LocalizationState>;
  private readonly subscriptions: Unsubscribe[];
  private latestUpdateId = 0;

  constructor(
    private readonly platform: Pick<Platform, 'deviceLocale' | 'layout'>,
    private readonly preferences: PreferencesService,
  ) {
    void this.i18n.init({
      lng: DEFAULT_LANGUAGE,
      fallbackLng: DEFAULT_LANGUAGE,
      load: 'currentOnly',
      resources: { en: { translation: en } },
      initAsync: false,
      interpolation: { escape: (value) => this.isolateDirection(value) },
    });
    this.store = createStore<LocalizationState>(() => ({
      isReady: false,
      ...this.buildState({ language: DEFAULT_LANGUAGE, locale: DEFAULT_LANGUAGE }),
    }));
    const handleChange = (): void => void this.updateLanguage();
    this.subscriptions = [
      preferences.store.subscribe(handleChange),
      platform.deviceLocale.subscribe(handleChange),
    ];
    handleChange();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private async updateLanguage(): Promise<void> {
    const { isLoaded, language: override } = this.preferences.store.getState();
    if (!isLoaded) return;
    const updateId = ++this.latestUpdateId;
    const { languageTags } = this.platform.deviceLocale.getState();
    const selection = selectLanguage(languageTags, override);
    try {
      await this.loadTranslation(selection.language);
      if (updateId !== this.latestUpdateId) return;
      await this.i18n.changeLanguage(selection.language);
      this.platform.layout.requestDirection(LANGUAGES[selection.language].direction);
      this.store.setState(this.buildState(selection));
    } catch (error) {
      logError(`Loading language ${selection.language}`, error);
    }
    this.store.setState({ isReady: true });
  }

  private async loadTranslation(language: LanguageCode): Promise<void> {
    if (language === DEFAULT_LANGUAGE || this.i18n.hasResourceBundle(language, 'translation'))
      return;
    const { default: translation } = await TRANSLATION_LOADERS[language]();
    this.i18n.addResourceBundle(language, 'translation', translation);
  }

  private buildState({ language, locale }: LanguageSelection): Omit<LocalizationState, 'isReady'> {
    const { uses24HourClock } = this.platform.deviceLocale.getState();
    return {
      language,
      locale,
      formatters: createFormatters(this.i18n.getFixedT(language), locale, uses24HourClock),
    };
  }

  /** Stops a Latin name or address from reordering the right-to-left sentence around it. */
  private isolateDirection(value: string): string {
    const { direction } = LANGUAGES[this.store.getState().language];
    return direction === 'rtl' ? FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE : value;
  }
}
