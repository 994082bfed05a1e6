import { describeSegment } from '../../domain/workout/describeSegment';
import { MODE_NAMES, TIMER_MODES, type Segment } from '../../domain/workout/segment';
import type { MenuItem } from '../../ui/MenuSheet';
import { useServices, useSettingsStore } from '../app/appContext';

import { MODE_ICONS } from './modeIcons';

/** Lists the modes. `onPick` receives a new segment with the mode's values and the default prep. */
export function useModeMenuItems(onPick: (segment: Segment) => void): MenuItem[] {
  const { createId } = useServices();
  const modeValues = useSettingsStore((state) => state.modeValues);
  const prepSec = useSettingsStore((state) => state.settings.defaultPrepSec);
  return TIMER_MODES.map((mode) => ({
    label: MODE_NAMES[mode],
    detail: describeSegment(modeValues[mode]),
    icon: MODE_ICONS[mode],
    onPress: () => onPick({ ...modeValues[mode], id: createId(), prepSec }),
  }));
}
