export function SharedMedia(_props: {
  conversationId: string;
  onBeforeOpen: (open: () => void) => void;
}) {
  return null;
}
