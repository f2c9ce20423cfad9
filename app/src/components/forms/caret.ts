import type { TextInput } from 'react-native';

/** Phones report the caret only in a later event. */
export function caretOf(_input: TextInput | null): number | undefined {
  return undefined;
}

export function placeCaret(input: TextInput, caret: number): void {
  input.setSelection(caret, caret);
}
