import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';
import { logError } from '../utils/errors';

const STORAGE_KEY = 'preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  /** A language code, or null to follow the phone. */
  language: z.string().nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
}

/** Display settings of this phone. They apply before sign-in and outlive a sign-out. */
export class PreferencesService {
  readonly store = createStore<PreferencesState>(() => ({
    isLoaded: false,
    appearance: 'system',
    language: null,
  }));

  constructor(private readonly storage: KeyValueStorage) {
    void this.loadPreferences();
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    const { appearance, language } = this.store.getState();
    await this.storage.setItem(STORAGE_KEY, JSON.stringify({ appearance, language, ...changes }));
    this.store.setState(changes);
  }

  private async loadPreferences(): Promise<void> {
    try {
      const json = await this.storage.getItem(STORAGE_KEY);
      if (json !== null) this.store.setState(preferencesSchema.parse(JSON.parse(json)));
    } catch (error) {
      logError('Loading preferences', error);
    }
    this.store.setState({ isLoaded: true });
  }
}
