import type { ClimateLookup, Coordinates } from './climate/types';
import type { Repositories } from './storage/types';

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type PositionFailure = 'denied' | 'timeout' | 'unavailable';
export type PositionResult = ({ status: 'found' } & Coordinates) | { status: PositionFailure };

export type DeviceLocale = {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2, upper case. */
  countryCode: string | null;
};

export type OutgoingFile = { name: string; mimeType: string; content: string; encoding: 'utf8' | 'base64' };
/** `unknown` comes from a platform that cannot tell a completed share from a cancelled one. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';
export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type FontFileName = 'Inter-Regular.ttf' | 'Inter-SemiBold.ttf';

/** Everything that the app needs from its platform. Each entry point builds one and hands it to `App`. */
export type Services = {
  /** Opens and migrates the database. Can be called again after a rejection. */
  openRepositories(): Promise<Repositories>;
  keyValueStore: KeyValueStore;
  getClimate: ClimateLookup;
  /** Asks for permission, then takes one coarse reading. Never rejects. */
  getPosition(): Promise<PositionResult>;
  getDeviceLocale(): DeviceLocale;
  copyText(text: string): Promise<void>;
  /** Opens the share sheet on a phone, and saves the file on the desktop. */
  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readFontBase64(fileName: FontFileName): Promise<string>;
  /** Calls `onShortcut` for each hardware keyboard shortcut, and returns the unsubscribe function. */
  subscribeToShortcuts?(onShortcut: (shortcut: 'undo' | 'escape') => void): () => void;
};
