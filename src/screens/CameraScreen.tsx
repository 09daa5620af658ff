import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/StackHeader';
import { CameraSession } from '../media/camera/CameraSession';
import { MediaScreen } from '../media/components/MediaScreen';
import { useDraftAttachments } from '../media/useDraftAttachments';
import type { ScreenProps } from '../navigation/routes';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const { attachFiles } = useDraftAttachments(route.params.conversationId);
  return (
    <MediaScreen>
      <StackHeader title={t('media.camera.title')} />
      <CameraSession
        onAccept={file => {
          attachFiles(file);
          navigation.goBack();
        }}
      />
    </MediaScreen>
  );
}
