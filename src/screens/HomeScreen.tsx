import type { ReactElement } from 'react';

import { ModeGrid } from '../features/home/ModeGrid';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Home" />
      <ScreenScroll>
        <ModeGrid />
      </ScreenScroll>
    </Screen>
  );
}
