import type { ComponentType, RefCallback } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type TextInputHandle = Pick<TextInput, 'focus' | 'blur'>;

/** A `TextInput` that keeps the enclosing bottom sheet above the keyboard. */
export type SheetTextInput = ComponentType<
  TextInputProps & { ref?: RefCallback<TextInputHandle | undefined> }
>;
