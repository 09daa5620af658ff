import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface CursorInsertion {
  inputProps: Pick<TextInputProps, 'onSelectionChange' | 'selection'> & {
    ref: RefObject<TextInput | null>;
  };
  /** Replaces the selection, or appends if the field was never focused. */
  insertText: (text: string) => void;
  replaceText: (text: string) => void;
  focusInput: () => void;
}

/** Changes a text field's value from code, and leaves the cursor after the new text. */
export function useCursorInsertion(
  value: string,
  onChange: (value: string) => void
): CursorInsertion {
  const ref = useRef<TextInput>(null);
  const lastSelection = useRef<Selection | null>(null);
  // The selection is controlled for one render only: while typing, that makes the cursor jump.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();
  useEffect(() => {
    if (requestedSelection) {
      ref.current?.focus();
      setRequestedSelection(undefined);
    }
  }, [requestedSelection]);

  function replaceRange({ start, end }: Selection, text: string): void {
    const cursor = Math.min(start, value.length) + text.length;
    lastSelection.current = { start: cursor, end: cursor };
    onChange(value.slice(0, start) + text + value.slice(end));
    setRequestedSelection(lastSelection.current);
  }

  return {
    inputProps: {
      ref,
      selection: requestedSelection,
      onSelectionChange: ({ nativeEvent }) => {
        lastSelection.current = nativeEvent.selection;
      },
    },
    insertText: text =>
      replaceRange(lastSelection.current ?? { start: value.length, end: value.length }, text),
    replaceText: text => replaceRange({ start: 0, end: value.length }, text),
    focusInput: () => ref.current?.focus(),
  };
}
