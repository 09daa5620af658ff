import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { BUBBLE_COLORS } from '../../messages/bubbleTone';
import type { LocalFile } from '../../native/mediaServices';
import { selectUploadProgress, type OutboxItem } from '../../outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { colorsByScheme, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { cancelUpload } from '../attachmentThunks';
import { describeFile, formatFileSize } from '../fileDescriptions';
import { CancelUploadButton } from './CancelUploadButton';
import { DarkScheme } from './DarkScheme';
import { DocumentCard } from './DocumentCard';
import { LocalImage } from './LocalImage';
import { MediaGrid } from './MediaGrid';
import { OutboxVideoTile } from './TilePlaceholders';

interface OutboxAttachmentsProps {
  item: OutboxItem;
}

export function OutboxAttachments({ item }: OutboxAttachmentsProps) {
  const tiles = item.files.filter(({ kind }) => kind !== 'document');
  const documents = item.files.filter(({ kind }) => kind === 'document');
  return (
    <>
      {tiles.length > 0 && (
        <MediaGrid
          getKey={({ path }) => path}
          items={tiles}
          overlay={<GridProgress files={tiles} item={item} />}
          renderTile={({ kind, path }) =>
            kind === 'video' ? <OutboxVideoTile /> : <LocalImage path={path} />
          }
        />
      )}
      {documents.map(file => (
        <OutboxDocument file={file} item={item} key={file.path} />
      ))}
    </>
  );
}

function GridProgress({ item, files }: { item: OutboxItem; files: LocalFile[] }) {
  const upload = useUpload(item, files);
  return (
    upload && (
      <DarkScheme>
        <View style={styles.overlay}>
          <View style={styles.scrim} />
          <View style={styles.pill}>
            <CancelUploadButton
              color="textPrimary"
              onPress={upload.cancel}
              progress={upload.progress}
            />
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.caption}
              variant="caption"
              weight="semibold"
            >
              {upload.caption}
            </Text>
          </View>
        </View>
      </DarkScheme>
    )
  );
}

function OutboxDocument({ item, file }: { item: OutboxItem; file: LocalFile }) {
  const upload = useUpload(item, [file]);
  const tone = item.isNote ? 'note' : 'own';
  return (
    <DocumentCard
      caption={upload?.caption ?? describeFile(file, file.sizeBytes)}
      name={file.name}
      status={
        upload && (
          <CancelUploadButton
            color={BUBBLE_COLORS[tone].text}
            onPress={upload.cancel}
            progress={upload.progress}
          />
        )
      }
      tone={tone}
    />
  );
}

/** Returns null once `files` are uploaded, or when the message has failed. */
function useUpload(item: OutboxItem, files: LocalFile[]) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isUploaded = ({ path }: LocalFile) => path in item.mediaIdByPath;
  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const sentBytes = useAppSelector(state =>
    files.reduce((sum, file) => {
      const progress = isUploaded(file) ? 1 : (selectUploadProgress(state, file.path) ?? 0);
      return sum + progress * file.sizeBytes;
    }, 0)
  );
  if (item.status !== 'pending' || files.every(isUploaded)) {
    return null;
  }
  const progress = sentBytes / totalBytes;
  const size = formatFileSize(totalBytes);
  return {
    progress,
    caption:
      progress > 0
        ? t('media.upload.progress', { percent: Math.floor(progress * 100), size })
        : t('media.upload.waiting', { size }),
    cancel: () => dispatch(cancelUpload(item)),
  };
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', inset: 0, justifyContent: 'center', position: 'absolute' },
  scrim: {
    backgroundColor: colorsByScheme.dark.backdrop,
    inset: 0,
    opacity: 0.35,
    position: 'absolute',
  },
  pill: {
    alignItems: 'center',
    backgroundColor: colorsByScheme.dark.background,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 2,
    paddingRight: spacing.lg,
  },
  caption: { fontVariant: ['tabular-nums'] },
});
