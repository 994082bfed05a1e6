import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function DeviceScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Device" />
    </Screen>
  );
}
