import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Side } from '../../domain/match/match';
import { RULES } from '../../domain/match/ruleSets';
import { commonStyles } from '../../ui/commonStyles';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { useMatchStore } from '../app/appContext';

import { PointsControls } from './PointsControls';
import { HoldButton, ScoreButton, SenshuButton } from './SportButtons';
import { useBoardMetrics } from './useBoardMetrics';

/** One competitor's buttons. Their positions depend on the rule set and the window alone. */
export function SideControls({ side }: { side: Side }): ReactElement {
  const ruleSet = useMatchStore(({ match }) => match.ruleSet);
  const { isLandscape } = useWindowLayout();
  const { gap } = useBoardMetrics();
  if (ruleSet === 'points') return <PointsControls side={side} />;

  const buttons = RULES[ruleSet].controls.map(({ action }) => (
    <ScoreButton key={action} side={side} action={action} />
  ));
  if (ruleSet === 'judo') buttons.push(<HoldButton key="hold" side={side} />);
  if (ruleSet === 'karate') buttons.push(<SenshuButton key="senshu" side={side} />);
  const columnCount = isLandscape ? 3 : 2;

  return (
    <View style={[commonStyles.fill, { gap }]}>
      {Array.from({ length: Math.ceil(buttons.length / columnCount) }, (_, rowIndex) => (
        <View key={rowIndex} style={[commonStyles.fill, commonStyles.buttonRow, { gap }]}>
          {buttons.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}
