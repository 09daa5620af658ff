export const tabs = {
  Inbox: 'Inbox',
  Notifications: 'Notifications',
  QuickReplies: 'Quick replies',
  Settings: 'Settings',
  withUnread: '{{label}}, {{count}} unread',
} as const;
