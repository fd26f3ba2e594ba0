import { type RefObject, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { type Edit, insertKey, type MathKey, type Selection, withHyphensBack } from './insertKey';

export interface MathInputControl {
  readonly field: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'> & {
    readonly ref: RefObject<TextInput | null>;
  };
  readonly pressKey: (key: MathKey) => void;
  readonly focus: () => void;
  /** Puts in another text, with the caret at its end, ready to type on. */
  readonly replace: (text: string) => void;
}

/** Joins a `MathInput` to its `MathKeys`, which may lie anywhere on the page. */
export function useMathInput(text: string, onChange: (text: string) => void): MathInputControl {
  const ref = useRef<TextInput>(null);
  const atEnd = { start: text.length, end: text.length };
  const selection = useRef<Selection>(atEnd);
  // Set only to move the caret; a selection that is always controlled fights the phone's keyboard.
  const [movedCaret, setMovedCaret] = useState<Selection | undefined>(atEnd);

  const focus = (): void => ref.current?.focus();

  function apply(edit: Edit): void {
    selection.current = { start: edit.caret, end: edit.caret };
    onChange(edit.text);
    setMovedCaret(selection.current);
    focus();
  }

  return {
    field: {
      ref,
      value: text,
      selection: movedCaret,
      onChangeText: (typed) => {
        const mended = withHyphensBack(text, typed);
        if (mended) return apply(mended);
        setMovedCaret(undefined);
        onChange(typed);
      },
      onSelectionChange: ({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
        setMovedCaret(undefined);
      },
    },
    pressKey: (key) => apply(insertKey(text, selection.current, key)),
    focus,
    replace: (next) => apply({ text: next, caret: next.length }),
  };
}
