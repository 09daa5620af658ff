import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Attachment } from '../../api/messageApi';
import { Touchable } from '../../components/Touchable';
import { BUBBLE_COLORS, type BubbleTone } from '../../messages/bubbleTone';
import { selectDisplayedMessages, selectOpenConversationId } from '../../messages/threadSelectors';
import { useAppStore } from '../../state/hooks';
import { useColors } from '../../theme';
import { describeFile } from '../fileDescriptions';
import { useAttachmentOpening } from '../useAttachmentOpening';
import { AttachmentTile } from './AttachmentTile';
import { DocumentCard } from './DocumentCard';
import { MediaGrid } from './MediaGrid';

/** Shorter than the long press of `BubbleLayout`, so that one touch never triggers both. */
const MAX_TAP_DURATION_MS = 250;
const MAX_FULL_SIZE_TILE_COUNT = 4;

interface MessageAttachmentsProps {
  attachments: Attachment[];
  tone: BubbleTone;
}

export function MessageAttachments({ attachments, tone }: MessageAttachmentsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useAppStore();
  const { sharingId, openAttachment } = useAttachmentOpening();
  const tiles = attachments.filter(({ kind }) => kind !== 'document');
  const documents = attachments.filter(({ kind }) => kind === 'document');

  function getButtonProps(attachment: Attachment): ComponentProps<typeof Touchable> {
    return {
      'aria-label': t(`media.open.${attachment.kind}`, { name: attachment.name }),
      delayLongPress: MAX_TAP_DURATION_MS,
      // A long-press handler makes Pressable skip `onPress` when the touch ends.
      onLongPress: () => undefined,
      onPress() {
        const state = store.getState();
        const messages = selectDisplayedMessages(state, selectOpenConversationId(state) ?? '');
        openAttachment(
          attachment,
          messages.flatMap(message => message.attachments)
        );
      },
    };
  }

  return (
    <>
      {tiles.length > 0 && (
        <MediaGrid
          getKey={({ id }) => id}
          items={tiles}
          renderTile={attachment => (
            <Touchable {...getButtonProps(attachment)} style={styles.tile}>
              <AttachmentTile
                attachment={attachment}
                isCompact={tiles.length > MAX_FULL_SIZE_TILE_COUNT}
              />
            </Touchable>
          )}
        />
      )}
      {documents.map(attachment => (
        <Touchable key={attachment.id} {...getButtonProps(attachment)} style={styles.document}>
          <DocumentCard
            caption={describeFile(attachment, attachment.size_bytes)}
            name={attachment.name}
            status={
              attachment.id === sharingId ? (
                <ActivityIndicator aria-hidden color={colors[BUBBLE_COLORS[tone].text]} />
              ) : undefined
            }
            tone={tone}
          />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  document: { maxWidth: '100%' },
});
