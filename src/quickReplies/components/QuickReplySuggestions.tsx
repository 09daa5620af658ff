import type { Conversation } from '../../api/conversationApi';

export function QuickReplySuggestions(_props: {
  conversation: Conversation;
  composerText: string;
  onSelect: (text: string) => void;
}) {
  return null;
}
