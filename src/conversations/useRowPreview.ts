import { useTranslation } from 'react-i18next';

import type { Conversation } from '../api/conversationApi';
import { getFirstName } from '../customers/customerName';
import { selectDraft } from '../drafts/draftsSlice';
import { summarizeContent } from '../messages/messageSummary';
import type { OutboxItem } from '../outbox/outboxSlice';
import { selectIsCustomerTyping } from '../presence/typingSlice';
import { useAppSelector } from '../state/hooks';
import type { RootState } from '../state/store';
import { useActiveStore } from '../stores/activeStore';
import { useAgentNames } from '../stores/memberQueries';
import type { ColorName } from '../theme';

export interface RowPreview {
  /** Precedes the text, such as "You" or "Draft". */
  label?: string;
  /** Emphasizes the label or, without one, the text. */
  color?: ColorName;
  text: string;
}

/** The second line of an inbox row: whatever most needs the agent's attention. */
export function useRowPreview({ id, last_message }: Conversation): RowPreview {
  const { t } = useTranslation();
  const { agent } = useActiveStore();
  const getAgentName = useAgentNames();
  const draft = useAppSelector(state => selectDraft(state, id));
  const unsentItem = useAppSelector(state => selectMostUrgentItem(state, id));
  const isTyping = useAppSelector(state => selectIsCustomerTyping(state, id));

  if (unsentItem) {
    const text = summarizeContent(unsentItem.body, unsentItem.files[0]);
    return unsentItem.status === 'pending'
      ? { label: t('inbox.row.sending'), text }
      : { label: t('inbox.row.notSent'), color: 'danger', text };
  }
  if (isTyping) {
    return { color: 'accent', text: t('inbox.row.typing') };
  }
  const draftText = summarizeContent(draft.text, draft.files[0]);
  if (draftText) {
    return { label: t('inbox.row.draft'), color: 'warning', text: draftText };
  }

  const { attachment_kind: kind, attachment_name: name, sender_agent_id: senderId } = last_message;
  const text = last_message.deleted
    ? t('messages.deleted')
    : summarizeContent(last_message.text, kind && name !== null ? { kind, name } : undefined);
  if (last_message.is_note) {
    return { label: t('inbox.row.note'), color: 'warning', text };
  }
  if (last_message.sender_type === 'agent') {
    return {
      label: senderId === agent.id ? t('common.you') : getFirstName(getAgentName(senderId)),
      text,
    };
  }
  return { text };
}

function selectMostUrgentItem(state: RootState, conversationId: string): OutboxItem | undefined {
  const items = state.outbox.items.filter(item => item.conversationId === conversationId);
  return items.find(({ status }) => status !== 'pending') ?? items.at(-1);
}
