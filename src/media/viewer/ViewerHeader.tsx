import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/messageApi';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { COMPACT_FONT_SCALE, sizes } from '../../theme';
import { describeFile } from '../fileDescriptions';
import { useAttachmentSharing } from '../useAttachmentSharing';

interface ViewerHeaderProps {
  attachment: Attachment;
}

export function ViewerHeader({ attachment }: ViewerHeaderProps) {
  const { t } = useTranslation();
  const { sharingId, shareAttachment } = useAttachmentSharing();
  const { name, page_count: pageCount, size_bytes: sizeBytes } = attachment;
  const details = [
    describeFile(attachment, sizeBytes),
    pageCount !== null && t('media.pages', { count: pageCount }),
  ];
  return (
    <StackHeader>
      <View style={styles.text}>
        <Text
          ellipsizeMode="middle"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          numberOfLines={1}
          role="heading"
          variant="name"
          weight="bold"
        >
          {name}
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {sharingId === attachment.id ? (
        <Spinner
          color="textSecondary"
          label={t('media.downloading', { name })}
          padding={0}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={Share}
          label={t('media.viewer.share')}
          onPress={() => shareAttachment(attachment)}
        />
      )}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  spinner: { height: sizes.touchTarget, width: sizes.touchTarget },
});
