import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RunState } from '../domain/run/runState';
import { useStores } from '../features/app/appContext';
import { ModeSetupScreen } from '../screens/ModeSetupScreen';
import { RunScreen } from '../screens/RunScreen';
import { TimeOfDayScreen } from '../screens/TimeOfDayScreen';
import type { FocusedView } from '../stores/viewStore';
import { colors } from '../theme/tokens';
import { OverlayProvider } from '../ui/overlays';
import { useWindowLayout } from '../ui/useWindowLayout';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

const FOCUSED_VIEWS: Partial<Record<string, FocusedView>> = {
  Run: 'run',
  TimeOfDay: 'timeOfDay',
};

/** Opens on a run that outlived the previous process. */
function getInitialState(run: RunState | null): InitialState | undefined {
  return run ? { routes: [{ name: 'Tabs' }, { name: 'Run' }] } : undefined;
}

export function RootNavigator(): ReactElement {
  const { runStore, viewStore } = useStores();
  const { isTablet } = useWindowLayout();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [initialState] = useState(() => getInitialState(runStore.getState().run));

  function publishFocusedView(): void {
    const routeName = navigationRef.getCurrentRoute()?.name ?? '';
    viewStore.setState({ focusedView: FOCUSED_VIEWS[routeName] ?? 'other' });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      initialState={initialState}
      onReady={publishFocusedView}
      onStateChange={publishFocusedView}
    >
      <OverlayProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, orientation: isTablet ? 'all' : 'portrait_up' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ModeSetup" component={ModeSetupScreen} />
          <Stack.Group screenOptions={{ orientation: 'all', animation: 'slide_from_bottom' }}>
            <Stack.Screen name="Run" component={RunScreen} />
            <Stack.Screen name="TimeOfDay" component={TimeOfDayScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
