import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english> = {
  title: 'Über Dewline',
  version: 'Version {{version}}',
  tagline: 'Prüft Wände und Dächer auf Tauwasser und Schimmel.',
  privacy: {
    title: 'Datenschutz',
    offline: {
      title: 'Funktioniert offline',
      description: 'Dewline sendet nichts. Alle Klimadaten sind in der App.',
    },
    noAccount: {
      title: 'Ohne Konto, Werbung und Tracking',
      description: 'Ihre Bauteile verlassen dieses Gerät nur, wenn Sie sie teilen.',
    },
    location: {
      title: 'Ihr Standort bleibt hier',
      description: 'Er wird einmal abgefragt, und nur auf Ihren Wunsch.',
    },
  },
  howItWorks: 'So wird gerechnet',
  humidityOverIce:
    'Unter 0\u00a0°C wird die Außenluftfeuchte auf Eis bezogen. Die Raumluftfeuchte kann so um einen Prozentpunkt zu niedrig ausfallen.',
  modelLabelled: {
    title: 'Richtwerte und Übersetzungen',
    values:
      'Die Materialkennwerte sind Richtwerte aus offenen Listen. Das Datenblatt eines Produkts hat Vorrang.',
    labels:
      'Die Übersetzungen sowie Namen, Standarddicken und die Merkmale „kapillaraktiv“ und „holzbasiert“ der Materialien stammen von einem KI-Modell. Sie wurden weder muttersprachlich noch fachlich geprüft.',
  },
  credits: {
    title: 'Datenquellen',
    climate: 'Temperatur und Luftfeuchte, {{period}}',
    terrain: 'Geländehöhe',
    stations: 'Abgleich mit Wetterstationen',
    cities: 'Städte und Ortshöhen, teils korrigiert',
    countries: 'Ländernamen',
    publicDomain: 'Gemeinfrei',
  },
  licences: {
    title: 'Lizenzen',
    intro: 'Dewline verwendet diese Open-Source-Software und die Schrift Inter.',
    loading: 'Lizenzen werden geladen',
    loadFailed: 'Die Lizenzen konnten nicht geladen werden.',
  },
};
