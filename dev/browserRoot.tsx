import type { ComponentType } from 'react';

import { App } from '../App';
import { createDeviceServices } from '../src/services/deviceServices';
import { systemTime } from '../src/services/systemTime';

import { ignoreBlockedAudio } from './browserAudio';
import { browserFileExchange } from './browserFileExchange';
import { defineMissingApis } from './browserMissingApis';
import { preventHiddenOverflowScroll } from './browserScroll';
import { reportAppSizeAsViewport } from './browserWindow';
import { createFakeClockLink } from './fakeClock/fakeClockLink';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { SidePanelLayout } from './panel/SidePanelLayout';

/** The app in a browser, with a stand-in for each capability that a browser lacks. */
export function createBrowserRoot(): ComponentType {
  defineMissingApis();
  ignoreBlockedAudio();
  preventHiddenOverflowScroll();
  reportAppSizeAsViewport();

  const clockLink = createFakeClockLink(systemTime);
  const services = createDeviceServices({
    clockLink,
    fileExchange: browserFileExchange,
    notifications: createFakeNotifications(systemTime),
  });

  return function BrowserRoot() {
    return (
      <SidePanelLayout clockLink={clockLink} keyValueStore={services.keyValueStore}>
        <App services={services} />
      </SidePanelLayout>
    );
  };
}
