import type { DeviceLocale } from '../../src/api/services';

export function getDeviceLocale(): DeviceLocale {
  const locales = navigator.languages.map(tag => new Intl.Locale(tag));
  return {
    languageCodes: locales.map(locale => locale.language),
    // A tag without a region, such as "ro", stands for its language's most likely one.
    countryCode: locales.at(0)?.maximize().region ?? null,
  };
}
