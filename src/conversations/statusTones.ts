import type { ConversationStatus } from '../api/conversationApi';
import type { Tone } from '../theme';

export const STATUS_TONES: Record<ConversationStatus, Tone> = {
  open: 'success',
  waiting_customer: 'accent',
  closed: 'neutral',
};
