import Bot from 'lucide-react-native/icons/bot';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';

import type { Message } from '../../api/messageApi';
import { Icon } from '../../components/Icon';
import { i18n } from '../../i18n';
import { MessageAttachments } from '../../media/components/MessageAttachments';
import { useActiveStore } from '../../stores/activeStore';
import { useTimeFormats } from '../../time/timeFormats';
import { getBubbleTone } from '../bubbleTone';
import { summarizeMessage } from '../messageSummary';
import type { GroupPosition } from '../timelineRows';
import { useSenderName } from '../useSenderName';
import { BubbleFooter, FooterIcon, FooterText } from './BubbleFooter';
import { BubbleLayout } from './BubbleLayout';
import { ReactionChips } from './ReactionChips';
import { TextBubble } from './TextBubble';

interface MessageBubbleProps extends GroupPosition {
  message: Message;
  isSeen: boolean;
  isHighlighted: boolean;
  onLongPress: (message: Message) => void;
}

// The parts of a bubble call `i18n.t`, because `useTranslation` copies the instance on each mount.
export const MessageBubble = memo(function MessageBubble({
  message,
  startsGroup,
  endsGroup,
  isSeen,
  isHighlighted,
  onLongPress,
}: MessageBubbleProps) {
  const { agent } = useActiveStore();
  const senderName = useSenderName(message);
  const time = useTimeFormats().formatClockTime(message.created_at);
  const tone = getBubbleTone(message, agent.id);
  const text = message.deleted ? i18n.t('messages.deleted') : message.body;
  const isFromColleague = message.sender_type === 'agent' && message.sender_agent_id !== agent.id;
  const isReply = (tone === 'own' || tone === 'colleague') && !message.deleted;
  const isCritical = message.critical_keywords.length > 0;
  const isEdited = message.edited_at !== null && !message.deleted;
  const hasFooter =
    endsGroup || isCritical || isEdited || message.pinned || message.reactions.length > 0;

  return (
    <BubbleLayout
      accessibilityLabel={[
        tone === 'note' && i18n.t('messages.note'),
        senderName,
        time,
        summarizeMessage(message),
      ]
        .filter(Boolean)
        .join(', ')}
      attachments={
        message.attachments.length > 0 && (
          <MessageAttachments attachments={message.attachments} tone={tone} />
        )
      }
      footer={
        hasFooter && (
          <BubbleFooter>
            {message.reactions.length > 0 && <ReactionChips message={message} />}
            {message.pinned && <FooterIcon icon={Pin} label={i18n.t('messages.pinned')} />}
            {isCritical && (
              <FooterIcon color="danger" icon={Flag} isFilled label={i18n.t('messages.critical')} />
            )}
            {tone === 'auto' && <Icon color="textMuted" icon={Bot} size={12} />}
            <FooterText
              parts={[
                tone === 'auto' && i18n.t('messages.autoReply'),
                isEdited && i18n.t('messages.edited'),
                time,
                isReply && isSeen && i18n.t('messages.seen'),
              ]}
            />
            {isReply && isSeen && <Icon color="accent" icon={CheckCheck} size={14} />}
            {isReply && !isSeen && (
              <FooterIcon color="accent" icon={Check} label={i18n.t('messages.sent')} />
            )}
          </BubbleFooter>
        )
      }
      isHighlighted={isHighlighted}
      onLongPress={message.deleted ? undefined : () => onLongPress(message)}
      senderName={isFromColleague ? senderName : undefined}
      startsGroup={startsGroup}
      text={
        text && (
          <TextBubble
            criticalRanges={message.critical_ranges}
            isContinuation={!startsGroup || message.attachments.length > 0}
            isDeleted={message.deleted}
            text={text}
            tone={tone}
          />
        )
      }
      tone={tone}
    />
  );
});
