import type { StackRoutes } from './routes';

/** Types `useNavigation` throughout the app. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
