import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Library" />
    </Screen>
  );
}
