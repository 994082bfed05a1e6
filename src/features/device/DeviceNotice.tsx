import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useDeviceStore, useServices, useStores } from '../app/appContext';

import type { Notice } from './notices';

/** Fills the Device tab while there is no clock to show. */
export function DeviceNotice({ scanLabel, ...notice }: Notice): ReactElement {
  const { systemSettings } = useServices();
  const { scan } = useStores().deviceStore.getState();
  const isDenied = useDeviceStore(({ bluetooth }) => bluetooth === 'permissionDenied');
  const action = isDenied
    ? { label: 'Open settings', onPress: systemSettings.open }
    : scanLabel && { label: scanLabel, onPress: scan };

  return <EmptyState {...notice}>{action ? <Button {...action} /> : null}</EmptyState>;
}
