import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import type { Attachment } from '../../api/messageApi';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { GalleryImage, type Size } from './GalleryImage';
import { ViewerHeader } from './ViewerHeader';
import { FailureOverlay } from './ViewerStates';

const DISMISS_PULL_DISTANCE = 120;
const MAX_ZOOM_SCALE = 4;
/** The current image and its two neighbors. */
const MOUNTED_IMAGE_COUNT = 3;

interface ImageGalleryProps {
  images: Attachment[];
  initialImage: Attachment;
  onDismiss: () => void;
}

export function ImageGallery({ images, initialImage, onDismiss }: ImageGalleryProps) {
  const { t } = useTranslation();
  const gallery = useRef<GalleryRefType>(null);
  const initialIndex = images.findIndex(({ id }) => id === initialImage.id);
  const [index, setIndex] = useState(initialIndex);
  const [bounds, setBounds] = useState<Size>(useWindowDimensions());
  const [errorCodeById, setErrorCodeById] = useState<Record<string, string | undefined>>({});
  const isDismissed = useSharedValue(false);
  const currentImage = images[index] ?? initialImage;
  const errorCode = errorCodeById[currentImage.id];

  function setErrorCode({ id }: Attachment, code: string | undefined): void {
    setErrorCodeById(codes => ({ ...codes, [id]: code }));
  }

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    // The gallery reports `released` on every frame of the animation that follows.
    if (released && Math.abs(translateY) > DISMISS_PULL_DISTANCE && !isDismissed.get()) {
      isDismissed.set(true);
      scheduleOnRN(onDismiss);
    }
  }

  return (
    <>
      <ViewerHeader attachment={currentImage} />
      <View onLayout={event => setBounds(event.nativeEvent.layout)} style={styles.content}>
        <Gallery
          data={images}
          gap={spacing.lg}
          initialIndex={initialIndex}
          keyExtractor={({ id }) => id}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={setIndex}
          onVerticalPull={handleVerticalPull}
          ref={gallery}
          renderItem={image => (
            <View aria-hidden={image.id !== currentImage.id}>
              {errorCodeById[image.id] === undefined && (
                <GalleryImage
                  attachment={image}
                  bounds={bounds}
                  onFailure={code => setErrorCode(image, code)}
                />
              )}
            </View>
          )}
          tapOnEdgeToItem={false}
          windowSize={MOUNTED_IMAGE_COUNT}
        />
        {/* Retry is outside the gallery, whose gesture layer covers its items. */}
        {errorCode !== undefined && (
          <FailureOverlay
            errorCode={errorCode}
            kind="image"
            onRetry={() => setErrorCode(currentImage, undefined)}
          />
        )}
      </View>
      {images.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            isDisabled={index === 0}
            label={t('media.viewer.previous')}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <Text color="textSecondary" style={styles.position} variant="control">
            {t('media.viewer.position', { number: index + 1, count: images.length })}
          </Text>
          <IconButton
            icon={ChevronRight}
            isDisabled={index === images.length - 1}
            label={t('media.viewer.next')}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  pager: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  position: { fontVariant: ['tabular-nums'] },
});
