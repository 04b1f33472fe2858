export const climate = {
  title: 'Place',
  tabs: 'How to set the place',
  tab: { location: 'Location', coordinates: 'Coordinates', city: 'City' },
  location: {
    title: 'Standing at the building?',
    message:
      'Dewline takes one approximate reading and looks up the climate on this device. Your position is sent nowhere.',
    action: 'Use my location',
    locating: 'Finding your location…',
  },
  coordinates: {
    lat: 'Latitude',
    lon: 'Longitude',
    elevation: 'Elevation (optional)',
    pairHint: 'You can paste both coordinates from a map into Latitude. West is negative.',
    elevationHint: 'Leave empty to use the typical local elevation.',
    action: 'Use these coordinates',
  },
  city: {
    search: 'Search for a city or country',
    all: 'All cities',
    noMatch: {
      title: 'No city matches',
      message: 'Coordinates work for any place in Europe and North America.',
      action: 'Enter coordinates',
    },
  },
  problem: {
    denied: {
      title: 'Location access was not allowed',
      message: 'Enter the coordinates or choose a city. You can allow access in the device’s settings.',
    },
    timeout: {
      title: 'Finding your location took too long',
      message: 'Enter the coordinates, or try again near a window.',
    },
    unavailable: {
      title: 'Location is switched off',
      message: 'Enter the coordinates, or switch on location services and try again.',
    },
    outsideCoverage: {
      title: 'No climate data for this place',
      message:
        'Dewline covers Europe and North America, from 24° to 72°\u00a0N and from 170°\u00a0W to 45°\u00a0E. The place was not changed.',
    },
    noData: {
      title: 'No climate data for this place',
      message:
        'It may lie in open sea, or its data could not be read. Check the signs of the coordinates, or choose a city. The place was not changed.',
    },
  },
  card: {
    assumed: 'Assumed',
    bundled: 'Means for {{period}}: temperature ({{unit}}) and humidity',
    coldestMonth: 'The coldest month is marked.',
    own: 'Your own monthly temperature ({{unit}}) and humidity',
    enterOwn: 'Enter your own figures',
    editOwn: 'Edit your figures',
    reset: 'Reset to Dewline’s figures',
    wasReset: 'Dewline’s figures apply again',
  },
  keepOwn: {
    title: 'Keep your own climate figures?',
    message:
      'The place has changed. While you keep your figures, the result does not use the new place’s climate.',
    replace: 'Use the new place’s climate',
    keep: 'Keep my figures',
  },
  own: {
    title: 'Own climate figures',
    intro:
      'Replace the monthly means of this wall with official figures. The result and the report then say that they are yours.',
    paste: 'Paste from a spreadsheet',
    pastePlaceholder: 'Paste here',
    pasteHint: 'Two rows or two columns: twelve temperatures and twelve humidities, January first.',
    pasted: 'Twelve months read. Check them below.',
    temperature: 'Temperature',
    humidity: 'Humidity',
    temperatureField: '{{month}}, temperature',
    humidityField: '{{month}}, humidity',
    invalid: 'Correct the marked figures first.',
    action: 'Use these figures',
  },
} as const;
