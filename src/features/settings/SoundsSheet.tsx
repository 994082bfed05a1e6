import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CUES, type Cue } from '../../domain/run/cues';
import { playCue } from '../../effects/playCue';
import { IconBadge } from '../../ui/IconBadge';
import { PressableRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useServices, useSettingsStore } from '../app/appContext';

const CUE_TEXTS: Record<Cue, { title: string; detail: string }> = {
  workStart: { title: 'Work', detail: 'A round begins' },
  restStart: { title: 'Rest', detail: 'A round ends' },
  segmentStart: { title: 'New segment', detail: 'The next part of the workout begins' },
  warning: { title: 'Warning', detail: 'Time is nearly up' },
  countdownTick: { title: '3-2-1', detail: 'Each of the last three seconds' },
  finish: { title: 'Finish', detail: 'The whole workout is done' },
};

/** Plays each cue on request, even with Beeps off. */
export function SoundsSheet(): ReactElement {
  const services = useServices();
  const settings = useSettingsStore((state) => state.settings);
  return (
    <Sheet title="Try the sounds">
      <View>
        {CUES.map((cue) => (
          <PressableRow
            key={cue}
            {...CUE_TEXTS[cue]}
            leading={<IconBadge icon="play" />}
            trailing={null}
            onPress={() => playCue(services, { ...settings, sound: true }, cue)}
          />
        ))}
      </View>
    </Sheet>
  );
}
