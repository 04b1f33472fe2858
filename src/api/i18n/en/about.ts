export const about = {
  title: 'About Dewline',
  version: 'Version {{version}}',
  tagline: 'Checks walls and roofs for condensation and mould.',
  privacy: {
    title: 'Privacy',
    offline: {
      title: 'Works offline',
      description: 'Nothing is sent. The climate data is built in.',
    },
    noAccount: {
      title: 'No account, ads or tracking',
      description: 'Your walls leave this device only when you share them.',
    },
    location: {
      title: 'Your location stays here',
      description: 'It is read once, and only when you ask for it.',
    },
  },
  howItWorks: 'How it works',
  humidityOverIce:
    'Below 0\u00a0°C, outdoor humidity is taken over ice. That can understate the room’s humidity by one percentage point.',
  modelLabelled: {
    title: 'Typical values and translations',
    values: 'Material figures are typical values from open lists. A product’s data sheet takes precedence.',
    labels:
      'The translations, and the materials’ names, default thicknesses and capillary-active and wood-based flags, are model-labelled: an AI model wrote them, and no native speaker or expert has reviewed them.',
  },
  credits: {
    title: 'Data sources',
    climate: 'Temperature and humidity, {{period}}',
    terrain: 'Terrain elevation',
    stations: 'Correction to weather stations',
    cities: 'Cities and settlement elevations, some corrected',
    countries: 'Country names',
    publicDomain: 'Public domain',
  },
  licences: {
    title: 'Licences',
    intro: 'Dewline is built with this open-source software and the Inter typeface.',
    loading: 'Loading the licences',
    loadFailed: 'The licences could not be loaded.',
  },
} as const;
