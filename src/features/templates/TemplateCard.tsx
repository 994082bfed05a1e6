import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeSegments } from '../../domain/library/libraryItem';
import type { WorkoutTemplate } from '../../domain/library/templates';
import { colors } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ItemSummary } from '../library/ItemSummary';

const TEMPLATE_ICONS: Partial<Record<string, IconName>> = {
  judo: 'people',
  bjj: 'body',
  boxing: 'flash',
  kids: 'happy',
  circuit: 'barbell',
  conditioning: 'flame',
};

export function TemplateCard({ template }: { template: WorkoutTemplate }): ReactElement {
  const navigation = useNavigation();
  const { id, name, description, segments } = template;
  return (
    <Touchable
      aria-label={`${name}, ${describeSegments(segments)}, ${description}`}
      onPress={() => navigation.navigate('TemplatePreview', { templateName: name })}
      style={commonStyles.card}
    >
      <ItemSummary
        name={name}
        segments={segments}
        description={description}
        icon={TEMPLATE_ICONS[id]}
        trailing={<Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
      />
    </Touchable>
  );
}
