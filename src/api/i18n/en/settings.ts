export const settings = {
  title: 'Settings',
  language: 'Language',
  deviceLanguage: 'Same as the device',
  units: 'Units',
  unitSystem: { metric: 'Metric', us: 'US units' },
  data: 'Your data',
  materials: 'My materials',
  writeError: {
    title: 'This setting is not saved',
    message: 'It applies until Dewline is closed. Free some storage space, then try again.',
  },
} as const;
