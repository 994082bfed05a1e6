import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme/tokens';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  error: string | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color={colors.secondaryText}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        returnKeyType="done"
        style={[styles.input, error !== null && styles.invalidInput]}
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
    backgroundColor: colors.raisedSurface,
  },
  invalidInput: { borderColor: colors.redText },
});
