import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { browserFileExchange } from './browserFileExchange';
import { defineCurrentlyFocusedInput } from './browserTextInput';
import { createFakeClockLink } from './fakeClock/fakeClockLink';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createDeviceServices } from '../src/services/deviceServices';
import { fileExchange } from '../src/services/fileExchange';
import { createExpoNotifications } from '../src/services/notifications/expoNotifications';
import { systemTime } from '../src/services/systemTime';

const isBrowser = Platform.OS === 'web';
if (isBrowser) defineCurrentlyFocusedInput();

const services = createDeviceServices({
  clockLink: createFakeClockLink(systemTime),
  fileExchange: isBrowser ? browserFileExchange : fileExchange,
  notifications: isBrowser ? createFakeNotifications(systemTime) : createExpoNotifications(),
});

registerRootComponent(() => <App services={services} />);
