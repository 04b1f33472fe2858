export const startup = {
  loading: 'Opening Dewline',
  technicalDetails: 'Technical details: {{detail}}',
  openFailed: {
    title: 'Your walls could not be opened',
    message: 'Nothing has been deleted. Check that the device has free storage space, then try again.',
  },
  locked: {
    title: 'Dewline is already open in another window',
    message: 'Carry on there, or close that window and try again here.',
  },
  newerDatabase: {
    title: 'Update Dewline to open your walls',
    message: 'They were saved by a newer version and have not been changed.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Dewline could not show this screen. Your walls and your last changes are kept.',
    action: 'Back to the walls',
  },
} as const;
