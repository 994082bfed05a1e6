import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '../app/appContext';

export function useStopScanOnBlur(): void {
  const { stopScan } = useStores().deviceStore.getState();
  useFocusEffect(useCallback(() => stopScan, [stopScan]));
}
