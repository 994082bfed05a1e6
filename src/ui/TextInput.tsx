import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { colors, radii } from '../theme/tokens';

import { commonStyles } from './commonStyles';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** Required inside a `Sheet`, which then moves above the keyboard. */
  isInSheet?: boolean;
}

export function TextInput({ isInSheet = false, style, ...props }: TextInputProps): ReactElement {
  const Input = isInSheet
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput;
  return (
    <Input
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      style={[commonStyles.card, styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: radii.control, color: colors.text },
});
