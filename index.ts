import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/deviceServices';
import { fileExchange } from './src/services/fileExchange';
import { createExpoNotifications } from './src/services/notifications/expoNotifications';

const services = createDeviceServices({ fileExchange, notifications: createExpoNotifications() });

registerRootComponent(() => createElement(App, { services }));
