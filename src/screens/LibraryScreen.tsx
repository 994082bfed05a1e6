import type { ReactElement } from 'react';

import { LibraryContent } from '../features/library/LibraryContent';
import { LibraryMenuButton } from '../features/library/LibraryMenuButton';
import { ListSelector } from '../features/library/ListSelector';
import { LoadWarning } from '../features/library/LoadWarning';
import { useSelectedList } from '../features/library/useSelectedList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function LibraryScreen(): ReactElement {
  const [list, selectList] = useSelectedList();
  return (
    <Screen>
      <ScreenHeader title="Library" trailing={<LibraryMenuButton onImported={selectList} />} />
      <ListSelector list={list} onChange={selectList} />
      <LoadWarning />
      <LibraryContent list={list} />
    </Screen>
  );
}
