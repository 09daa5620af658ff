export const connection = {
  offline: 'Offline – showing saved chats',
  reconnecting: 'Reconnecting…',
  storageFull: "Storage is full. Unsent messages won't survive a restart.",
} as const;
