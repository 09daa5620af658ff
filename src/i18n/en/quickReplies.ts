export const quickReplies = {
  discard: {
    title: 'Discard your changes?',
    description: "What you changed here hasn't been saved.",
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
} as const;
