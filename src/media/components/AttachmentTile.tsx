import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import type { Attachment } from '../../api/messageApi';
import { selectIsSubscribed } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { getThumbnailSource } from '../imageSources';
import { useUrlRenewal } from '../useUrlRenewal';
import { UnavailableTile, useTileStyles, VideoTile } from './TilePlaceholders';

interface AttachmentTileProps {
  attachment: Attachment;
  isCompact: boolean;
}

/** The preview of a sent photo or video. It fills its parent. */
export function AttachmentTile({ attachment, isCompact }: AttachmentTileProps) {
  return attachment.kind === 'video' ? (
    <VideoTile isCompact={isCompact} sizeBytes={attachment.size_bytes} />
  ) : (
    <Thumbnail attachment={attachment} isCompact={isCompact} />
  );
}

function Thumbnail({ attachment, isCompact }: AttachmentTileProps) {
  const styles = useTileStyles();
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const [hasFailed, setHasFailed] = useState(false);
  const { source, handleLoadError } = useUrlRenewal(attachment, () => setHasFailed(true));
  // A thumbnail that failed while offline loads again after the reconnect.
  useEffect(() => {
    if (isSubscribed) {
      setHasFailed(false);
    }
  }, [isSubscribed]);

  return hasFailed ? (
    <UnavailableTile hasLabel={!isCompact} />
  ) : (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      draggable={false}
      key={source.url}
      onError={handleLoadError}
      source={getThumbnailSource(source)}
      style={styles.tile}
      testID="thumbnail"
    />
  );
}
