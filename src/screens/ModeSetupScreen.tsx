import type { ReactElement } from 'react';

import { MODE_NAMES } from '../domain/workout/segment';
import { useSettingsStore, useStores } from '../features/app/appContext';
import { useRunLauncher } from '../features/run/useRunLauncher';
import { SaveButtons } from '../features/setup/SaveButtons';
import { SegmentForm } from '../features/setup/SegmentForm';
import type { StackScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Screen, ScreenFooter, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ModeSetupScreen({
  route,
  navigation,
}: StackScreenProps<'ModeSetup'>): ReactElement {
  const { mode } = route.params;
  const segment = useSettingsStore((state) => state.modeValues[mode]);
  const { setModeValues } = useStores().settingsStore.getState();
  const launchRun = useRunLauncher();
  const name = MODE_NAMES[mode];

  return (
    <Screen>
      <ScreenHeader title={name} onBack={() => navigation.goBack()} />
      <ScreenScroll>
        <SegmentForm segment={segment} onChange={setModeValues} />
      </ScreenScroll>
      <ScreenFooter>
        <SaveButtons segment={segment} />
        <Button
          label="Start"
          icon="play"
          size="large"
          onPress={() =>
            launchRun({ name, workoutId: null, segments: [segment] }, { startsAtOnce: true })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
