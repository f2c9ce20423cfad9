import type { TextInput } from 'react-native';

export function caretOf(input: TextInput | null): number | undefined {
  return (input instanceof HTMLInputElement && input.selectionEnd) || undefined;
}

export function placeCaret(input: TextInput, caret: number): void {
  if (input instanceof HTMLInputElement) input.setSelectionRange(caret, caret);
}
