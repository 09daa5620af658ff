export const search = {
  field: 'Search chats',
  prompt: {
    title: 'Find any chat',
    description: "Search by a customer's name or email, an order number, or words from a message.",
  },
  sections: { customers: 'Customers', messages: 'Messages' },
  sender: { agent: 'Team', system_auto: 'Auto-reply', note: 'Note' },
  searching: 'Searching',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  truncated: 'These are the newest matches. Add a word to find older ones.',
  noResults: {
    title: 'No results',
    description: 'Check the spelling, or try fewer words.',
    offlineDescription: 'Nothing saved on this phone matches. Go online to search every chat.',
  },
  offline: 'Offline – searching saved chats only',
  failed: "Couldn't search",
} as const;
