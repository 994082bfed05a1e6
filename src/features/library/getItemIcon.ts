import { isWorkout, type LibraryItem } from '../../domain/library/libraryItem';
import type { IconName } from '../../ui/Icon';
import { MODE_ICONS } from '../setup/modeIcons';

export function getItemIcon(item: LibraryItem): IconName {
  return isWorkout(item) ? 'layers' : MODE_ICONS[item.segment.mode];
}
