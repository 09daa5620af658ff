import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { LocalFile } from '../../native/mediaServices';
import { useServices } from '../../native/services';
import { UnavailableTile, useTileStyles, VideoTile } from './TilePlaceholders';

interface LocalFileTileProps {
  file: LocalFile;
  isCompact: boolean;
}

/** The preview of an unsent photo or video. It fills its parent. */
export function LocalFileTile({ file, isCompact }: LocalFileTileProps) {
  return file.kind === 'video' ? (
    <VideoTile isCompact={isCompact} sizeBytes={file.sizeBytes} />
  ) : (
    <LocalImage path={file.path} />
  );
}

function LocalImage({ path }: { path: string }) {
  const styles = useTileStyles();
  const { files } = useServices();
  // Undefined while it is looked up, and null when the file is missing or cannot be decoded.
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    files.getFileUri(path).then(setUri, () => setUri(null));
  }, [files, path]);

  if (uri === undefined) {
    return <View style={styles.tile} />;
  }
  return uri === null ? (
    <UnavailableTile hasLabel={false} />
  ) : (
    <Image
      alt=""
      cachePolicy="memory"
      draggable={false}
      onError={() => setUri(null)}
      source={{ uri }}
      style={styles.tile}
    />
  );
}
