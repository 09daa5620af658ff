import type { Attachment } from '../api/messageApi';

export type MediaRoutes = {
  Camera: { conversationId: string };
  /** For an image, `gallery` holds it and the images that the viewer pages through. */
  MediaViewer: { attachment: Attachment; gallery: Attachment[] };
};
