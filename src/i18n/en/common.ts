export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  delete: 'Delete',
  dismiss: 'Dismiss',
  loading: 'Loading',
  openSettings: 'Open Settings',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  you: 'You',
  discard: {
    title: 'Discard your changes?',
    description: "What you changed here hasn't been saved.",
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    description: 'Your drafts and unsent messages are safe. Restart to carry on.',
    restart: 'Restart',
  },
} as const;
