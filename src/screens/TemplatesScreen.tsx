import type { ReactElement } from 'react';

import { TemplateList } from '../features/templates/TemplateList';
import type { StackScreenProps } from '../navigation/routes';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function TemplatesScreen({ navigation }: StackScreenProps<'Templates'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Templates" onBack={() => navigation.goBack()} />
      <ScreenScroll>
        <TemplateList />
      </ScreenScroll>
    </Screen>
  );
}
