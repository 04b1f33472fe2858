import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Language, LANGUAGES } from '../i18n/language';
import type { DeviceLocale } from '../services';
import { DEFAULT_SETTINGS, readSettings, type Settings, writeSettings } from '../storage/settings';
import type { UnitSystem } from '../units/types';
import type { AppThunk, RootState } from './types';

export type SettingsState = {
  values: Settings;
  deviceLocale: DeviceLocale;
  /** True when a stored value was unreadable and its default applies. */
  hasReadError: boolean;
};

const initialState: SettingsState = {
  values: DEFAULT_SETTINGS,
  deviceLocale: { languageCodes: [], countryCode: null },
  hasReadError: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded(state, { payload }: PayloadAction<{ settings: Settings; hasReadError: boolean }>) {
      state.values = payload.settings;
      state.hasReadError = payload.hasReadError;
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload);
    },
    deviceLocaleRead(state, { payload }: PayloadAction<DeviceLocale>) {
      state.deviceLocale = payload;
    },
  },
});

const { settingsLoaded, settingsChanged, deviceLocaleRead } = settingsSlice.actions;

export function readDeviceLocale(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(deviceLocaleRead(services.getDeviceLocale()));
  };
}

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(settingsLoaded(await readSettings(services.keyValueStore)));
  };
}

/** Applies the changes at once, and rejects when they cannot be stored. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(settingsChanged(changes));
    return writeSettings(services.keyValueStore, changes);
  };
}

export function selectSettings(state: RootState): Settings {
  return state.settings.values;
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

export function selectDeviceLanguage(state: RootState): Language {
  return state.settings.deviceLocale.languageCodes.find(isLanguage) ?? 'en';
}

export function selectLanguage(state: RootState): Language {
  return state.settings.values.language ?? selectDeviceLanguage(state);
}

export function selectUnitSystem({ settings }: RootState): UnitSystem {
  return settings.values.unitSystem ?? (settings.deviceLocale.countryCode === 'US' ? 'us' : 'metric');
}
