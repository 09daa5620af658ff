export function QuickReplyEditorScreen() {
  return null;
}
