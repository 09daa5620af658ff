export function AttachmentTray(_props: { conversationId: string }) {
  return null;
}
