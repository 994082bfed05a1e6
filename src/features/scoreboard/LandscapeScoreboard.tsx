import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { ClockChip } from '../device/ClockChip';

import { DelayedUndoSnackbar } from './DelayedUndoSnackbar';
import { HoldCard } from './HoldCard';
import { MatchToolbar } from './MatchToolbar';
import { ResultBar } from './ResultBar';
import { SideControls } from './SideControls';
import { SidePanel } from './SidePanel';
import { TimerButton } from './TimerButton';
import { TimerReadout } from './TimerReadout';
import { useBoardMetrics } from './useBoardMetrics';

const TABLET_BUTTON_HEIGHT = 104;

/** The timer sits between the sides. A result takes its height from the panels above the buttons. */
export function LandscapeScoreboard(): ReactElement {
  const { isSmall, isTablet } = useWindowLayout();
  const { gap } = useBoardMetrics();
  const rowStyle = [commonStyles.buttonRow, { gap }];
  const sideStyle = { flex: 1, minWidth: 3 * sizes.largeTarget + 2 * gap };
  const centerStyle = { width: isSmall ? '26%' : '30%', flexShrink: 1, gap } as const;
  const buttonHeight = isTablet ? TABLET_BUTTON_HEIGHT : sizes.largeTarget;

  return (
    <View style={[commonStyles.fill, { gap }]}>
      <View style={[rowStyle, commonStyles.fill]}>
        <View style={sideStyle}>
          <SidePanel side="left" />
          <DelayedUndoSnackbar />
        </View>
        <View style={centerStyle}>
          <ClockChip isHiddenWithoutClock />
          <TimerReadout />
          <HoldCard />
        </View>
        <View style={sideStyle}>
          <SidePanel side="right" />
        </View>
      </View>
      <ResultBar />
      <View style={[rowStyle, { height: 2 * buttonHeight + gap }]}>
        <View style={sideStyle}>
          <SideControls side="left" />
        </View>
        <View style={centerStyle}>
          <TimerButton style={{ height: buttonHeight }} />
          <MatchToolbar style={commonStyles.fill} />
        </View>
        <View style={sideStyle}>
          <SideControls side="right" />
        </View>
      </View>
    </View>
  );
}
