import { AgentClient } from '../clients/AgentClient';
import { TEST_STORES, type Account } from '../identity/testLogins';
import { findStoreId } from './database';
import { runServerCommand } from './python';
import { buildServerEnvironment, type StackSettings } from './settings';

export interface StoreSummary {
  id: string;
  name: string;
}

/** Creates a store with the operator's command, and signs its admin in to accept the invite. */
export async function createStore(
  settings: StackSettings,
  name: string,
  adminAccount: Account
): Promise<{ storeId: string; admin: AgentClient }> {
  const storeId = await runServerCommand(
    [
      'create-store',
      ...['--name', name],
      ...['--admin-email', adminAccount.email],
      ...['--dashboard-url', 'https://dashboard.example.com'],
    ],
    buildServerEnvironment(settings)
  );
  return { storeId, admin: await AgentClient.signIn(settings, adminAccount, storeId) };
}

/** Leaves a store that exists as it is, so that changes made in the app survive a restart. */
export async function createMissingTestStores(settings: StackSettings): Promise<StoreSummary[]> {
  const stores: StoreSummary[] = [];
  for (const { name, admin: adminAccount, agents } of TEST_STORES) {
    let id = await findStoreId(settings.databaseUrl, name);
    if (id === null) {
      const { storeId, admin } = await createStore(settings, name, adminAccount);
      for (const account of agents) {
        await admin.addMember(account, 'agent');
      }
      id = storeId;
    }
    stores.push({ id, name });
  }
  return stores;
}
