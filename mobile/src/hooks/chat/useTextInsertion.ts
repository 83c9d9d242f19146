import { useEffect, useRef } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

const END_SELECTION = { start: Infinity, end: Infinity };

/** Inserts text at the selection of an input. iOS reports no selection after `value` is set. */
export function useTextInsertion(value: string, onChangeText: (text: string) => void) {
  const selection = useRef(END_SELECTION);
  const enteredText = useRef(value);

  useEffect(() => {
    if (value !== enteredText.current) {
      enteredText.current = value;
      selection.current = END_SELECTION;
    }
  }, [value]);

  function changeText(text: string) {
    enteredText.current = text;
    onChangeText(text);
  }

  /** Reads only refs, because rn-emoji-keyboard keeps the handler of its first render. */
  function insertText(text: string) {
    const prefix = enteredText.current.slice(0, selection.current.start) + text;
    const suffix = enteredText.current.slice(selection.current.end);
    selection.current = { start: prefix.length, end: prefix.length };
    changeText(prefix + suffix);
  }

  function recordSelection({ nativeEvent }: TextInputSelectionChangeEvent) {
    selection.current = nativeEvent.selection;
  }

  return { changeText, insertText, recordSelection };
}
