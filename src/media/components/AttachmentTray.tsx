import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { LocalFile } from '../../native/mediaServices';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../../theme';
import { describeFile } from '../fileDescriptions';
import { useDraftAttachments } from '../useDraftAttachments';
import { AttachmentProblems } from './AttachmentProblems';
import { getDocumentIcon } from './DocumentCard';
import { LocalImage } from './LocalImage';
import { VideoTile } from './TilePlaceholders';

const PREVIEW_SIZE = 72;

interface AttachmentTrayProps {
  conversationId: string;
}

export function AttachmentTray({ conversationId }: AttachmentTrayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const { files, isPreparing, problems, removeFile, dismissProblems } =
    useDraftAttachments(conversationId);
  return (
    <>
      {problems.length > 0 && (
        <AttachmentProblems onDismiss={dismissProblems} problems={problems} />
      )}
      {(files.length > 0 || isPreparing) && (
        <ScrollView
          contentContainerStyle={styles.tray}
          horizontal
          keyboardShouldPersistTaps="always"
          onContentSizeChange={() => {
            if (isPreparing) {
              scrollView.current?.scrollToEnd({ animated: false });
            }
          }}
          ref={scrollView}
          showsHorizontalScrollIndicator={false}
        >
          {files.map(file => (
            <TrayItem file={file} key={file.path} onRemove={() => removeFile(file)} />
          ))}
          {isPreparing && (
            <Spinner label={t('media.tray.preparing')} style={[styles.item, styles.preview]} />
          )}
        </ScrollView>
      )}
    </>
  );
}

function TrayItem({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {file.kind === 'document' ? (
        <View style={[styles.item, styles.preview, styles.document]}>
          <Icon color="accent" icon={getDocumentIcon(file.name)} size={24} />
          <View style={styles.documentText}>
            <Text
              ellipsizeMode="middle"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              variant="control"
            >
              {file.name}
            </Text>
            <Text
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              variant="caption"
            >
              {describeFile(file, file.sizeBytes)}
            </Text>
          </View>
        </View>
      ) : (
        <View style={[styles.item, styles.preview]}>
          {file.kind === 'video' ? (
            <VideoTile isCompact sizeBytes={file.sizeBytes} />
          ) : (
            <LocalImage path={file.path} />
          )}
        </View>
      )}
      <Touchable
        aria-label={t('media.tray.remove', { name: file.name })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon color="background" icon={X} size={sizes.smallIcon} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tray: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: 6 },
    // The margins keep the remove button inside its parent, where Android delivers touches.
    item: { marginRight: 6, marginTop: 6 },
    preview: {
      backgroundColor: colors.surfaceRaised,
      borderRadius: radii.field,
      height: PREVIEW_SIZE,
      overflow: 'hidden',
      width: PREVIEW_SIZE,
    },
    document: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      width: 180,
    },
    documentText: { flex: 1 },
    removeButton: {
      alignItems: 'flex-end',
      height: sizes.touchTarget,
      position: 'absolute',
      right: 0,
      top: 0,
      width: sizes.touchTarget,
    },
    removeBadge: {
      backgroundColor: colors.textPrimary,
      borderColor: colors.surface,
      borderRadius: radii.full,
      borderWidth: 2,
      padding: 3,
    },
  })
);
