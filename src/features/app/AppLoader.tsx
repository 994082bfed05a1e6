import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { startEffects } from '../../effects/startEffects';
import type { Services } from '../../services/services';
import { loadStores, type Stores } from '../../stores/stores';
import { fontAssets } from '../../theme/fontAssets';

import { AppContext } from './appContext';

interface AppLoaderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once fonts and stored data are loaded. The splash stays until then. */
export function AppLoader({ services, children }: AppLoaderProps): ReactElement | null {
  const [dependencies, setDependencies] = useState<{ services: Services; stores: Stores }>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([loadStores(services), loadFonts(fontAssets)])
      .then(([stores]) => setDependencies({ services, stores }), showBoundary)
      .finally(services.splashScreen.hide);
  }, [services, showBoundary]);

  useEffect(
    () => dependencies && startEffects(dependencies.services, dependencies.stores),
    [dependencies],
  );

  return dependencies ? <AppContext value={dependencies}>{children}</AppContext> : null;
}
