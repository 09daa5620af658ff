export function AttachButton(_props: { conversationId: string }) {
  return null;
}
