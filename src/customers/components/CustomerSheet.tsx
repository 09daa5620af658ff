import type { Conversation } from '../../api/conversationApi';
import type { SheetController } from '../../components/Sheet';

export function CustomerSheet(_props: { controller: SheetController; conversation: Conversation }) {
  return null;
}
