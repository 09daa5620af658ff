import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/messageApi';
import { useServices } from '../../native/services';
import { selectIsForeground } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { useUrlRenewal } from '../useUrlRenewal';
import { buildPdfHtml } from './pdfHtml';
import { ViewerHeader } from './ViewerHeader';
import { FailureOverlay, LoadingOverlay } from './ViewerStates';

interface FileViewerProps {
  attachment: Attachment;
}

/** Plays a video or displays a PDF. */
export function FileViewer({ attachment }: FileViewerProps) {
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const { source, handleLoadError } = useUrlRenewal(attachment, setErrorCode);
  return (
    <>
      <ViewerHeader attachment={attachment} />
      <View style={styles.content}>
        {errorCode === null ? (
          <FileContent attachment={source} key={source.url} onError={handleLoadError} />
        ) : (
          <FailureOverlay
            errorCode={errorCode}
            kind={attachment.kind}
            onRetry={() => setErrorCode(null)}
          />
        )}
      </View>
    </>
  );
}

function FileContent({ attachment, onError }: FileViewerProps & { onError: () => void }) {
  const { HtmlView, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {attachment.kind === 'video' ? (
        <VideoPlayer
          isPaused={!isFocused || !isForeground}
          onError={onError}
          onLoad={() => setIsLoaded(true)}
          uri={attachment.url}
        />
      ) : (
        <HtmlView
          html={buildPdfHtml(attachment)}
          label={attachment.name}
          onError={onError}
          onMessage={eventType => (eventType === 'load' ? setIsLoaded(true) : onError())}
        />
      )}
      {!isLoaded && <LoadingOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
