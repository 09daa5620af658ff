export const customers = {
  title: 'Customer details',
  email: 'Email',
  copyEmail: 'Copy email, {{email}}',
  noEmail: 'Not given',
  firstContact: 'First contact',
  page: 'Wrote from',
  openPage: 'Open the page they wrote from, {{url}}',
  openPageFailed: "Couldn't open that page.",
  erase: {
    action: 'Delete customer data',
    title: "Delete this customer's data?",
    description:
      "Everything about {{name}} goes: their name and email, and this chat with its messages, notes, files and alerts. It disappears for them and for your whole team. This can't be undone.",
    confirm: 'Delete permanently',
    failed: "Couldn't delete the customer's data. {{reason}}",
  },
} as const;
