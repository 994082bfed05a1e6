import type { ReactElement } from 'react';

import { getTemplate } from '../domain/library/templates';
import { AddTemplateButton } from '../features/templates/AddTemplateButton';
import { TemplateDetails } from '../features/templates/TemplateDetails';
import { TotalSummary } from '../features/timeline/TotalSummary';
import type { StackScreenProps } from '../navigation/routes';
import { Screen, ScreenFooter, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function TemplatePreviewScreen({
  route,
  navigation,
}: StackScreenProps<'TemplatePreview'>): ReactElement {
  const template = getTemplate(route.params.templateName);
  return (
    <Screen>
      <ScreenHeader title={template.name} onBack={() => navigation.goBack()} />
      <ScreenScroll>
        <TemplateDetails template={template} />
      </ScreenScroll>
      <ScreenFooter>
        <TotalSummary isInFooter segments={template.segments} />
        <AddTemplateButton template={template} />
      </ScreenFooter>
    </Screen>
  );
}
