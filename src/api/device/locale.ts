import { getCountry, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../services';

export function getDeviceLocale(): DeviceLocale {
  return { languageCodes: getLocales().map(locale => locale.languageCode), countryCode: getCountry() };
}
