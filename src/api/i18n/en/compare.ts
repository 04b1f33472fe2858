export const compare = {
  picker: {
    title: 'Compare walls',
    intro: 'Choose two or three. The first one you choose is the baseline for savings.',
    chooseTwo: 'Choose two walls',
    chooseAnother: 'Choose one more',
    compareTwo: 'Compare two walls',
    compareThree: 'Compare three walls',
    baseline: 'Baseline: {{name}}',
    clear: 'Clear',
    position: 'Number {{number}} in the comparison',
    single: {
      title: 'A comparison needs two walls',
      message: 'Open a wall and choose “{{action}}” from its menu to try a change beside it.',
    },
  },
  baseline: 'Baseline',
  alternative: 'Option {{number}}',
  scale: 'Drawn to one scale, inside at the left.',
  notice: 'Not like for like',
} as const;
