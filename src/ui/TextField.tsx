import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { commonStyles } from './commonStyles';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { colors, radii, sizes, spacing, typography } from '../theme/tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Required inside a `Sheet`, which then moves above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  error = null,
  isInSheet = false,
  ...props
}: TextFieldProps): ReactElement {
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color={colors.secondaryText}>
        {label}
      </Text>
      <Input
        aria-label={label}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={[commonStyles.card, styles.input, error !== null && styles.invalidInput]}
        {...props}
      />
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...typography.strong,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.raisedSurface,
    color: colors.text,
  },
  invalidInput: { borderColor: colors.redText },
});
