import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function TemplatesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Templates" />
    </Screen>
  );
}
