import type { Conversation } from '../api/conversationApi';
import { i18n } from '../i18n';

type Customer = Conversation['customer'];

/** A visitor who gave no name is told apart by the start of their id. */
export function formatCustomerName({ id, name }: Pick<Customer, 'id' | 'name'>): string {
  return (
    name || i18n.t('conversations.anonymousCustomer', { number: id.slice(0, 4).toUpperCase() })
  );
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function formatShortCustomerName(customer: Customer): string {
  return getFirstName(formatCustomerName(customer));
}
