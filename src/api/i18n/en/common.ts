export const common = {
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  ok: 'OK',
  save: 'Save',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Try again',
  search: 'Search',
  clearSearch: 'Clear search',
  explainTerm: 'Explain: {{term}}',
  discard: {
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  saveError: {
    title: 'Your changes are not saved yet',
    message: 'They are kept while Dewline stays open. Free some storage space, then try again.',
  },
} as const;
