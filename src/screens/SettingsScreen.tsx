import type { ReactElement } from 'react';

import { RoundAlertsSettings } from '../features/roundAlerts/RoundAlertsSettings';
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
        <RoundAlertsSettings />
      </ScreenScroll>
    </Screen>
  );
}
