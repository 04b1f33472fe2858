export const units = {
  today: 'Today',
  yesterday: 'Yesterday',
  list: '{{head}} and {{last}}',
  lessThan: 'less than {{amount}}',
  error: {
    empty: 'Enter a value from {{min}} to {{max}}.',
    notANumber: 'This is not a number. Enter a value from {{min}} to {{max}}.',
    unknownUnit: 'This field does not take that unit. Enter a value from {{min}} to {{max}}.',
    outOfRange: 'Out of range. Enter a value from {{min}} to {{max}}.',
    notALatitude: 'This is a longitude. Enter a latitude (N or S) from {{min}} to {{max}}.',
    notALongitude: 'This is a latitude. Enter a longitude (E or W) from {{min}} to {{max}}.',
    ambiguous: 'Do you mean {{decimalQuantity}} or {{groupedQuantity}}? Type “{{decimal}}” or “{{grouped}}”.',
  },
  climateTable: {
    shape: 'Paste twelve temperatures and twelve humidities, January first, as two rows or two columns.',
    valueCount: 'Found {{found}} months instead of twelve. Paste January to December.',
    tooManySeries:
      'Found {{found}} rows or columns of figures. Paste only the mean temperature and the humidity.',
    monthOrder: 'The month names do not match the figures. Each of the twelve months must appear once.',
    temperature: '{{month}}, temperature “{{value}}”: {{problem}}',
    humidity: '{{month}}, humidity “{{value}}”: {{problem}}',
  },
} as const;
