import type { Conversation } from '../../api/conversationApi';
import type { SheetController } from '../../components/Sheet';

export function QuickReplySheet(_props: {
  controller: SheetController;
  conversation: Conversation;
  onInsert: (text: string) => void;
}) {
  return null;
}
