export const compare = {
  picker: {
    title: 'Compare walls',
    intro:
      'Choose two or three. The oldest counts as the existing wall; you can change that in the comparison.',
    chooseTwo: 'Choose two walls',
    chooseAnother: 'Choose one more',
    compareTwo: 'Compare two walls',
    compareThree: 'Compare three walls',
    existing: 'Existing: {{name}}',
    clear: 'Clear',
    single: {
      title: 'A comparison needs two walls',
      message: 'Make a variant, change it, and compare the two.',
    },
  },
  changeExisting: 'Change the existing wall',
  existingQuestion: 'Which wall is the existing one?',
  best: 'best',
  scale: 'Drawn to one scale, inside at the left.',
  notice: 'Not like for like',
} as const;
