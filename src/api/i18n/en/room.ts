export const room = {
  title: 'Room',
  types: 'Use of the room',
  humidityClass: 'Humidity class {{humidityClass}}',
  summary: 'Humidity class {{humidityClass}} gives {{humidity}} in {{month}}.',
  measuredSummary: 'The heating months use your measured humidity: {{humidity}} in {{month}}.',
  hint: 'The percentage is the room’s humidity in {{month}} at this place.',
  temperature: 'Temperature',
  measuredRh: 'Measured humidity',
  optional: 'Optional',
} as const;
