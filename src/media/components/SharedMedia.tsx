import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/messageApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme';
import { describeFile } from '../fileDescriptions';
import { mediaQueries } from '../mediaQueries';
import { hasViewer, useAttachmentOpening } from '../useAttachmentOpening';
import { AttachmentTile } from './AttachmentTile';
import { getDocumentIcon } from './DocumentCard';

const COLLAPSED_TILE_COUNT = 8;
const COLLAPSED_DOCUMENT_COUNT = 3;
const CELL_PADDING = 3;

interface SharedMediaProps {
  conversationId: string;
  /** Closes the enclosing sheet and then calls `open`. */
  onBeforeOpen: (open: () => void) => void;
}

export function SharedMedia({ conversationId, onBeforeOpen }: SharedMediaProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { openAttachment } = useAttachmentOpening();
  const {
    currentData: attachments,
    isFetching,
    refetch,
  } = mediaQueries.useListAttachmentsQuery(conversationId);

  function handlePress(attachment: Attachment): void {
    onBeforeOpen(() => {
      if (!hasViewer(attachment)) {
        showToast({ text: t('media.downloading', { name: attachment.name }) });
      }
      openAttachment(attachment, attachments ?? []);
    });
  }

  return (
    <View style={styles.section}>
      <SectionLabel label={t('media.shared.title')} />
      {attachments && <SharedFiles attachments={attachments} onPress={handlePress} />}
      {!attachments && isFetching && (
        <Skeleton style={styles.skeleton}>
          {[0, 1, 2, 3].map(index => (
            <SkeletonBlock borderRadius={radii.button} height={80} key={index} width="23.5%" />
          ))}
        </Skeleton>
      )}
      {!attachments && !isFetching && (
        <ErrorBanner onRetry={() => void refetch()} text={t('media.shared.failed')} />
      )}
    </View>
  );
}

interface SharedFilesProps {
  attachments: Attachment[];
  onPress: (attachment: Attachment) => void;
}

function SharedFiles({ attachments, onPress }: SharedFilesProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const tiles = attachments
    .filter(({ kind }) => kind !== 'document')
    .slice(0, isExpanded ? undefined : COLLAPSED_TILE_COUNT);
  const documents = attachments
    .filter(({ kind }) => kind === 'document')
    .slice(0, isExpanded ? undefined : COLLAPSED_DOCUMENT_COUNT);

  if (attachments.length === 0) {
    return <Text color="textMuted">{t('media.shared.empty')}</Text>;
  }
  return (
    <>
      {tiles.length > 0 && (
        <View style={styles.grid}>
          {tiles.map(attachment => (
            <Touchable
              aria-label={t(`media.open.${attachment.kind}`, { name: attachment.name })}
              key={attachment.id}
              onPress={() => onPress(attachment)}
              style={styles.cell}
            >
              <View style={styles.tile}>
                <AttachmentTile attachment={attachment} isCompact />
              </View>
            </Touchable>
          ))}
        </View>
      )}
      {documents.length > 0 && (
        <ListGroup>
          {documents.map(attachment => (
            <ListRow
              description={describeFile(attachment, attachment.size_bytes)}
              key={attachment.id}
              leading={<IconTile icon={getDocumentIcon(attachment.name)} />}
              onPress={() => onPress(attachment)}
              title={attachment.name}
            />
          ))}
        </ListGroup>
      )}
      {tiles.length + documents.length < attachments.length && (
        <Button
          label={t('media.shared.showAll', { count: attachments.length })}
          onPress={() => setIsExpanded(true)}
          size="compact"
          variant="secondary"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  skeleton: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Yoga can wrap a fourth cell of exactly 25% after rounding to pixels.
  cell: { padding: CELL_PADDING, width: '24.99%' },
  tile: { aspectRatio: 1, borderRadius: radii.button, overflow: 'hidden' },
});
