import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '@/types/dependencies/KeyValueStorage';
import {DEFAULT_SETTINGS, settingsSchema, type Settings} from './settingsSchema';

// The suffix is the format version of the stored JSON.
const STORAGE_KEY = 'settings.v1';

/** Keeps the settings in memory for synchronous reads, and applies a change only after it is stored. */
export class SettingsService {
  private settings: Settings = DEFAULT_SETTINGS;
  private readonly writeMutex = new Mutex();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadSettings(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    this.settings = json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
  }

  getSettings(): Settings {
    return this.settings;
  }

  updateSettings<Section extends keyof Settings>(section: Section, changes: Partial<Settings[Section]>): Promise<void> {
    return this.writeMutex.runExclusive(() =>
      this.storeSettings({...this.settings, [section]: {...this.settings[section], ...changes}}),
    );
  }

  resetSettings(): Promise<void> {
    return this.writeMutex.runExclusive(() => this.storeSettings(DEFAULT_SETTINGS));
  }

  /** Returns a function that removes `listener`. */
  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async storeSettings(settings: Settings): Promise<void> {
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(settingsSchema.parse(settings)));
    this.settings = settings;
    this.listeners.forEach((listener) => listener());
  }
}
