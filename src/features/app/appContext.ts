import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Services } from '../../services/services';
import type { DeviceState } from '../../stores/deviceStore';
import type { LibraryState } from '../../stores/libraryStore';
import type { MatchState } from '../../stores/matchStore';
import type { MessageState } from '../../stores/messageStore';
import type { RoundAlertsState } from '../../stores/roundAlertsStore';
import type { RunStoreState } from '../../stores/runStore';
import type { SettingsState } from '../../stores/settingsStore';
import type { Stores } from '../../stores/stores';

interface AppDependencies {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

/** For actions and for reading state in event handlers. It does not subscribe. */
export function useStores(): Stores {
  return useAppDependencies().stores;
}

// A selector may return a new object or array: the results are compared shallowly.

export function useRunStore<Value>(selector: (state: RunStoreState) => Value): Value {
  return useStore(useStores().runStore, useShallow(selector));
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settingsStore, useShallow(selector));
}

export function useMessageStore<Value>(selector: (state: MessageState) => Value): Value {
  return useStore(useStores().messageStore, useShallow(selector));
}

export function useLibraryStore<Value>(selector: (state: LibraryState) => Value): Value {
  return useStore(useStores().libraryStore, useShallow(selector));
}

export function useMatchStore<Value>(selector: (state: MatchState) => Value): Value {
  return useStore(useStores().matchStore, useShallow(selector));
}

export function useRoundAlertsStore<Value>(selector: (state: RoundAlertsState) => Value): Value {
  return useStore(useStores().roundAlertsStore, useShallow(selector));
}

export function useDeviceStore<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useStores().deviceStore, useShallow(selector));
}
