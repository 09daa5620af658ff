import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../native/services';
import { UnavailableTile, useTileStyles } from './TilePlaceholders';

interface LocalImageProps {
  path: string;
}

/** The preview of an unsent photo. It fills its parent. */
export function LocalImage({ path }: LocalImageProps) {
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
      accessibilityLabel=""
      cachePolicy="memory"
      draggable={false}
      onError={() => setUri(null)}
      source={{ uri }}
      style={styles.tile}
    />
  );
}
