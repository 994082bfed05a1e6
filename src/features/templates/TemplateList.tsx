import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WORKOUT_TEMPLATES } from '../../domain/library/templates';
import { colors, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

import { TemplateCard } from './TemplateCard';

export function TemplateList(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.list, { paddingBottom: bottom }]}>
      <Text color={colors.secondaryText}>Add a ready-made class, then make it your own.</Text>
      {WORKOUT_TEMPLATES.map((template) => (
        <TemplateCard key={template.id} template={template} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
