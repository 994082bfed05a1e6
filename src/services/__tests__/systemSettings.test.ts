import { openSettings } from 'expo-linking';

import { systemSettings } from '../systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(() => Promise.resolve()) }));

it("opens the app's page in the system settings", () => {
  systemSettings.open();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
