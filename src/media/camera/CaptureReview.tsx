import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { useServices } from '../../native/services';
import { spacing } from '../../theme';
import type { Capture } from './useCapture';

interface CaptureReviewProps {
  capture: Capture;
  onRetake: () => void;
  onAccept: () => void;
}

/** Deletes the captured file when it is unmounted, unless the agent accepted it. */
export function CaptureReview({ capture: { mode, file }, onRetake, onAccept }: CaptureReviewProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { files, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const isAccepted = useRef(false);
  useEffect(
    () => () => {
      if (!isAccepted.current) {
        void files.deleteTemporaryFile(file.uri);
      }
    },
    [files, file.uri]
  );

  function acceptCapture(): void {
    if (!isAccepted.current) {
      isAccepted.current = true;
      onAccept();
    }
  }

  return (
    <>
      <View style={styles.fill}>
        {mode === 'photo' ? (
          <Image
            accessibilityLabel={t('media.camera.photo')}
            accessible
            cachePolicy="none"
            contentFit="contain"
            source={{ uri: file.uri }}
            style={styles.fill}
          />
        ) : (
          <VideoPlayer
            isPaused={!isFocused}
            onError={() => showToast({ text: t('media.camera.previewFailed') })}
            uri={file.uri}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('media.camera.retake')}
          onPress={onRetake}
          style={styles.fill}
          variant="secondary"
        />
        <Button
          label={t(mode === 'photo' ? 'media.camera.usePhoto' : 'media.camera.useVideo')}
          onPress={acceptCapture}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
});
