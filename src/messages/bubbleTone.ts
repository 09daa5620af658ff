import type { Message } from '../api/messageApi';
import type { ColorName } from '../theme';

export type BubbleTone = 'incoming' | 'own' | 'colleague' | 'note' | 'auto';

export const BUBBLE_COLORS: Record<
  BubbleTone,
  { background: ColorName; text: ColorName; link: ColorName }
> = {
  incoming: { background: 'surfaceRaised', text: 'textPrimary', link: 'accent' },
  own: { background: 'accent', text: 'onAccent', link: 'onAccent' },
  colleague: { background: 'accentSoft', text: 'textPrimary', link: 'accent' },
  note: { background: 'warningSoft', text: 'textPrimary', link: 'textPrimary' },
  auto: { background: 'background', text: 'textSecondary', link: 'accent' },
};

export function getBubbleTone(message: Message, agentId: string): BubbleTone {
  if (message.sender_type !== 'agent') {
    return message.sender_type === 'customer' ? 'incoming' : 'auto';
  }
  if (message.is_note) {
    return 'note';
  }
  return message.sender_agent_id === agentId ? 'own' : 'colleague';
}
