import { useTranslation } from 'react-i18next';

import type { Conversation } from '../api/conversationApi';
import { getFirstName } from '../customers/customerName';
import { useActiveStore } from '../stores/activeStore';
import type { PlaceholderValues } from './placeholders';

/** Without a `conversation`, the customer's value is a label for previews. */
export function usePlaceholderValues(conversation: Conversation | null): PlaceholderValues {
  const { t } = useTranslation();
  const { agent, membership } = useActiveStore();
  return {
    customer: conversation
      ? getFirstName(conversation.customer.name)
      : t('quickReplies.customerPreview'),
    agent: agent.display_name,
    store: membership.store_name,
  };
}
