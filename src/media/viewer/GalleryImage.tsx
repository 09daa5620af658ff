import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/messageApi';
import { getFullSizeSource, getThumbnailSource } from '../imageSources';
import { useUrlRenewal } from '../useUrlRenewal';
import { LoadingOverlay } from './ViewerStates';

/** Android throws when it draws a bitmap of more than 100 MB, which is about 25 megapixels. */
const MAX_FULL_RESOLUTION_PIXELS = 16_000_000;

export interface Size {
  width: number;
  height: number;
}

interface GalleryImageProps {
  attachment: Attachment;
  bounds: Size;
  onFailure: (errorCode: string) => void;
}

/** The view has the image's own aspect ratio, which limits panning to the image's edges. */
export function GalleryImage({ attachment, bounds, onFailure }: GalleryImageProps) {
  const { source, handleLoadError } = useUrlRenewal(attachment, onFailure);
  const [isLoaded, setIsLoaded] = useState(false);
  const width = attachment.width ?? bounds.width;
  const height = attachment.height ?? bounds.height;
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return (
    <View style={{ height: height * scale, width: width * scale }}>
      {!isLoaded && (
        <Image
          accessibilityLabel=""
          source={getThumbnailSource(source)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        accessibilityLabel={attachment.name}
        accessible
        // Zooming needs more pixels than the view's size.
        allowDownscaling={width * height > MAX_FULL_RESOLUTION_PIXELS}
        contentFit="contain"
        key={source.url}
        onError={handleLoadError}
        onLoad={() => setIsLoaded(true)}
        source={getFullSizeSource(source)}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && <LoadingOverlay />}
    </View>
  );
}
