import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createBrowserRoot } from './browserRoot';

// Imported on demand, because expo-notifications logs a warning as soon as a browser loads it.
const PhoneRoot = lazy(async () => ({ default: (await import('./phoneRoot')).createPhoneRoot() }));
const Root = Platform.OS === 'web' ? createBrowserRoot() : PhoneRoot;

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
