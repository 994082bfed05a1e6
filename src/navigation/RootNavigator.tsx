import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import type { FocusedView } from '../domain/focusedView';
import type { RunState } from '../domain/run/runState';
import { useServices, useStores } from '../features/app/appContext';
import { getRunRoute } from '../features/run/getRunRoute';
import { BuilderScreen } from '../screens/BuilderScreen';
import { ModeSetupScreen } from '../screens/ModeSetupScreen';
import { RunScreen } from '../screens/RunScreen';
import { ScoreboardScreen } from '../screens/ScoreboardScreen';
import { TemplatePreviewScreen } from '../screens/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import { TimeOfDayScreen } from '../screens/TimeOfDayScreen';
import { colors } from '../theme/tokens';
import { OverlayProvider } from '../ui/overlays';
import { useWindowLayout } from '../ui/useWindowLayout';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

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
  Scoreboard: 'scoreboard',
  TimeOfDay: 'timeOfDay',
};

/** Opens on a run that outlived the previous process. */
function getInitialState(run: RunState | null): InitialState | undefined {
  return run ? { routes: [{ name: 'Tabs' }, { name: getRunRoute(run) }] } : undefined;
}

export function RootNavigator(): ReactElement {
  const { runStore, viewStore } = useStores();
  const { notifications } = useServices();
  const { isTablet } = useWindowLayout();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [initialState] = useState(() => getInitialState(runStore.getState().run));

  // A tap that launched the app needs no navigation: the initial state shows the run already.
  useEffect(
    () =>
      notifications.onTap(() => {
        const { run } = runStore.getState();
        if (!run || !navigationRef.isReady()) return;
        navigationRef.navigate(getRunRoute(run), undefined, { pop: true });
      }),
    [notifications, navigationRef, runStore],
  );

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
          screenOptions={{
            headerShown: false,
            orientation: isTablet ? 'default' : 'portrait_up',
            // From iOS 26 a swipe anywhere goes back, which would turn a sliding tap into leaving.
            fullScreenGestureEnabled: false,
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ModeSetup" component={ModeSetupScreen} />
          <Stack.Screen name="Builder" component={BuilderScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
          <Stack.Group screenOptions={{ orientation: 'default', animation: 'slide_from_bottom' }}>
            <Stack.Screen name="Run" component={RunScreen} />
            <Stack.Screen name="Scoreboard" component={ScoreboardScreen} />
            <Stack.Screen name="TimeOfDay" component={TimeOfDayScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
