export function QuickRepliesScreen() {
  return null;
}
