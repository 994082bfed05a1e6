import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createBleClockLink } from './src/services/clockLink/bleClockLink';
import { createDeviceServices } from './src/services/deviceServices';
import { fileExchange } from './src/services/fileExchange';
import { createExpoNotifications } from './src/services/notifications/expoNotifications';
import { systemTime } from './src/services/systemTime';

const services = createDeviceServices({
  clockLink: createBleClockLink(systemTime),
  fileExchange,
  notifications: createExpoNotifications(),
});

registerRootComponent(() => createElement(App, { services }));
