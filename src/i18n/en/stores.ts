export const stores = {
  pickerTitle: 'Choose a store',
  pickerDescription: 'You can switch at any time from the store name above each tab.',
  switchTitle: 'Your stores',
  switchStore: '{{name}}, switch store',
  roles: { admin: 'Admin', agent: 'Agent' },
  formerAgent: 'Former agent',
  unknownAgent: 'Colleague',
} as const;
