import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  error: string | null;
  /** A button beside the input. */
  trailing?: ReactNode;
}

export function TextField({ label, error, trailing, ...props }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color={colors.secondaryText}>
        {label}
      </Text>
      <View style={commonStyles.buttonRow}>
        <TextInput
          aria-label={label}
          returnKeyType="done"
          style={[styles.input, error !== null && styles.invalidInput]}
          {...props}
        />
        {trailing}
      </View>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...typography.strong,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.raisedSurface,
  },
  invalidInput: { borderColor: colors.redText },
});
