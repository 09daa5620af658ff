import type { SheetController } from '../components/Sheet';

export function EmojiPickerSheet(_props: {
  controller: SheetController;
  onSelect: (emoji: string) => void;
}) {
  return null;
}
