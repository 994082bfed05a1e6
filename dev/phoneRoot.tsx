import type { ComponentType } from 'react';

import { App } from '../App';
import { createDeviceServices } from '../src/services/deviceServices';
import { fileExchange } from '../src/services/fileExchange';
import { createExpoNotifications } from '../src/services/notifications/expoNotifications';
import { systemTime } from '../src/services/systemTime';

import { createFakeClockLink } from './fakeClock/fakeClockLink';
import { DevMenuPanel } from './panel/DevMenuPanel';

/** The app in a development build. Only the LED clock is a fake. */
export function createPhoneRoot(): ComponentType {
  const clockLink = createFakeClockLink(systemTime);
  const notifications = createExpoNotifications();
  const services = createDeviceServices({ clockLink, fileExchange, notifications });

  return function PhoneRoot() {
    return (
      <>
        <App services={services} />
        <DevMenuPanel clockLink={clockLink} keyValueStore={services.keyValueStore} />
      </>
    );
  };
}
