import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLoader } from './src/features/app/AppLoader';
import { RecoveryScreen } from './src/features/app/RecoveryScreen';
import { ToastHost } from './src/features/app/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { colors } from './src/theme/tokens';

/**
 * The outer boundary retries start-up. The inner one retries only the screens, so a timer keeps
 * running and ringing through a rendering error.
 */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <AppLoader services={services}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
          </AppLoader>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
