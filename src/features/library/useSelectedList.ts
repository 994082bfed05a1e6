import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import type { ListName } from '../../domain/library/libraryItem';
import type { TabRoutes } from '../../navigation/routes';

/** Follows the route's `list`, and keeps the selection when the tab bar navigates without one. */
export function useSelectedList(): [ListName, (list: ListName) => void] {
  const { params } = useRoute<RouteProp<TabRoutes, 'Library'>>();
  const [list, setList] = useState(params?.list ?? 'workouts');
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setList(params.list);
  }
  return [list, setList];
}
