export interface Account {
  name: string;
  email: string;
}

interface TestStore {
  name: string;
  admin: Account;
  agents: Account[];
}

export const TEST_LOGINS = {
  sam: { name: 'Sam Rivera', email: 'sam@example.com' },
  jo: { name: 'Jo Park', email: 'jo@example.com' },
  noor: { name: 'Noor Aziz', email: 'noor@example.com' },
  lee: { name: 'Lee Tanaka', email: 'lee@example.com' },
  alex: { name: 'Alex Moreau', email: 'alex@example.com' },
} satisfies Record<string, Account>;

const { sam, jo, noor, lee } = TEST_LOGINS;

export const MAIN_TEST_STORE: TestStore = {
  name: 'Fern & Field',
  admin: sam,
  agents: [jo, noor, lee],
};

export const TEST_STORES: TestStore[] = [
  MAIN_TEST_STORE,
  { name: 'Copper Kettle', admin: lee, agents: [] },
];
