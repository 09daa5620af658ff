export const time = {
  now: 'now',
  today: 'Today',
  yesterday: 'Yesterday',
  minutes: '{{count}}m',
  hours: '{{count}}h',
  days: '{{count}}d',
} as const;
