import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  query: string;
  isInSheet?: boolean;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, isInSheet, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        isInSheet={isInSheet}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color={colors.secondaryText} />
      </View>
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          iconSize={20}
          color={colors.secondaryText}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginBottom: spacing.md },
  input: {
    ...typography.body,
    minHeight: sizes.minTarget,
    paddingHorizontal: sizes.minTarget,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
