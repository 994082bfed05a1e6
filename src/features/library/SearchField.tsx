import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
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
        keyboardAppearance="dark"
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={[commonStyles.card, styles.input]}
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
    borderRadius: radii.control,
    color: colors.text,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
