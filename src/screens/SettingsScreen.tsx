import type { ReactElement } from 'react';

import { CueSettings } from '../features/settings/CueSettings';
import { TimerSettings } from '../features/settings/TimerSettings';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScroll>
        <TimerSettings />
        <CueSettings />
      </ScreenScroll>
    </Screen>
  );
}
