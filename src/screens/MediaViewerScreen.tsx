import { MediaScreen } from '../media/components/MediaScreen';
import { FileViewer } from '../media/viewer/FileViewer';
import { ImageGallery } from '../media/viewer/ImageGallery';
import type { ScreenProps } from '../navigation/routes';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  const { attachment, gallery } = route.params;
  return (
    <MediaScreen key={attachment.id}>
      {attachment.kind === 'image' ? (
        <ImageGallery
          images={gallery}
          initialImage={attachment}
          onDismiss={() => navigation.goBack()}
        />
      ) : (
        <FileViewer attachment={attachment} />
      )}
    </MediaScreen>
  );
}
