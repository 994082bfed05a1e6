import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from '../appLifecycle';

it("reports iOS's inactive and background states as one change", () => {
  AppState.currentState = 'active';
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const changes: boolean[] = [];
  appLifecycle.onActiveChange((isActive) => changes.push(isActive));

  const states: AppStateStatus[] = ['inactive', 'background', 'active'];
  for (const state of states) addEventListener.mock.lastCall?.[1](state);

  expect(changes).toEqual([false, true]);
});
