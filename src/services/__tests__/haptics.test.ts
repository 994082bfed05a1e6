import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium', Heavy: 'heavy' },
  impactAsync: jest.fn(() => Promise.reject(new Error('no haptic engine'))),
}));

it("vibrates three times for the finish, in the platform's pattern format", () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  haptics.vibrateForCue('finish');

  expect(vibrate).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? [0, 550, 550] : [0, 500, 150, 500, 150, 500],
  );
});

it('uses an impact for a countdown tick, and ignores a phone that has none', () => {
  haptics.vibrateForCue('countdownTick');

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});
