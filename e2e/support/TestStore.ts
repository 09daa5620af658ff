import { randomUUID } from 'node:crypto';

import type { AgentClient } from '../../dev/clients/AgentClient';
import { CustomerClient } from '../../dev/clients/CustomerClient';
import type { Account } from '../../dev/identity/testLogins';
import type { StackSettings } from '../../dev/stack/settings';
import { createStore } from '../../dev/stack/stores';

/** The email is unique, so that the account belongs to no other test's store. */
export function buildAccount(name: string): Account {
  const localPart = /^[a-z]+/.exec(name.toLowerCase())?.[0] ?? 'agent';
  return { name, email: `${localPart}.${randomUUID().slice(0, 6)}@example.com` };
}

/** A store that only one test uses. */
export class TestStore {
  private readonly customers: CustomerClient[] = [];

  private constructor(
    private readonly settings: StackSettings,
    readonly id: string,
    readonly admin: AgentClient
  ) {}

  static async create(
    settings: StackSettings,
    name: string,
    adminAccount: Account
  ): Promise<TestStore> {
    const { storeId, admin } = await createStore(settings, name, adminAccount);
    return new TestStore(settings, storeId, admin);
  }

  addAgent(name = 'Jo Park'): Promise<AgentClient> {
    return this.admin.addMember(buildAccount(name), 'agent');
  }

  /** Starts a visitor session with an open socket. The chat exists after the first message. */
  async addCustomer(name = 'Maya Okafor'): Promise<CustomerClient> {
    const customer = await CustomerClient.startSession(this.settings.apiUrl, this.id, name);
    await customer.connect();
    this.customers.push(customer);
    return customer;
  }

  /** Adds a customer who has sent `text`. */
  async startChat(
    text = 'Where is my order?',
    customerName = 'Maya Okafor'
  ): Promise<{ customer: CustomerClient; conversationId: string }> {
    const customer = await this.addCustomer(customerName);
    await customer.sendMessage(text);
    return { customer, conversationId: (await this.admin.findConversation(customerName)).id };
  }

  disconnectCustomers(): void {
    this.customers.forEach(customer => customer.disconnect());
  }
}
