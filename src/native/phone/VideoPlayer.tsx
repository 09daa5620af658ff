import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../mediaServices';

export function VideoPlayer({ uri, isPaused, onLoad, onError }: VideoPlayerProps) {
  return (
    <Video
      controls
      ignoreSilentSwitch="ignore"
      onError={onError}
      onLoad={onLoad}
      paused={isPaused}
      resizeMode="contain"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}
