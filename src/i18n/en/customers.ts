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
      "This permanently deletes the name and email of {{name}}, this chat with all its messages, notes and files, and its alerts, for the customer and your whole team. This can't be undone.",
    confirm: 'Delete permanently',
    failed: "Couldn't delete the customer's data. {{reason}}",
  },
} as const;
