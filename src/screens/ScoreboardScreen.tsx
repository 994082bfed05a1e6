import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ScoreboardScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Scoreboard" />
    </Screen>
  );
}
