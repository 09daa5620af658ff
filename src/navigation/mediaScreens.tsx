import { CameraScreen } from '../screens/CameraScreen';
import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import { Stack } from './Stack';

// iOS's swipe back would compete with paging, seeking and zooming.
export const mediaScreens = (
  <Stack.Group screenOptions={{ gestureEnabled: false }}>
    <Stack.Screen component={CameraScreen} name="Camera" />
    <Stack.Screen component={MediaViewerScreen} name="MediaViewer" />
  </Stack.Group>
);
