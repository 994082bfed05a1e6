import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ListName } from '../domain/library/libraryItem';
import type { Segment, TimerMode } from '../domain/workout/segment';

export type TabRoutes = {
  Home: undefined;
  /** `list` selects Workouts or Exercises. */
  Library: { list: ListName } | undefined;
  Device: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ModeSetup: { mode: TimerMode };
  /** Edits the workout `workoutId`, or a new one, with `addedSegment` appended to the draft. */
  Builder: { workoutId?: string; addedSegment?: Segment };
  Templates: undefined;
  TemplatePreview: { templateName: string };
  Run: undefined;
  Scoreboard: undefined;
  TimeOfDay: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;
