import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, tapControl } from '../../../test-support/app';
import { launchConnectedApp, takeCommands } from '../../../test-support/ledClock';

function getBrightnessControl() {
  return screen.getByRole('adjustable', { name: 'Brightness' });
}

function moveSlider(value: number): void {
  const slider = screen.getByTestId('brightness-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', value);
}

describe('brightness', () => {
  it('shows the value of the slider at once', async () => {
    await launchConnectedApp('Device');

    moveSlider(3);

    expect(getBrightnessControl()).toHaveAccessibilityValue({ text: '3 of 10' });
  });

  it('sends one frame for a whole drag', async () => {
    const phone = await launchConnectedApp('Device');

    for (const value of [6, 5, 4, 3, 2, 1, 2, 3]) {
      moveSlider(value);
      await advanceTime(phone, 50);
    }
    await advanceTime(phone, 1000);

    expect(takeCommands(phone)).toEqual(['SET 3 1 10 1 67504']);
  });

  it.each([
    ['increment', 8],
    ['decrement', 6],
  ])("follows a screen reader's %s", async (actionName, expected) => {
    const phone = await launchConnectedApp('Device');

    fireEvent(getBrightnessControl(), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(phone, 1000);

    expect(phone.clockLink.getDisplay()?.brightness).toBe(expected);
  });
});

it('switches the buzzer of the clock off', async () => {
  const phone = await launchConnectedApp('Device');

  await tapControl('Buzzer', 'switch');

  expect(phone.clockLink.getDisplay()?.buzzer).toBe(false);
});

it('sends the 12-hour format from Settings', async () => {
  const phone = await launchConnectedApp('Settings');

  await tapControl('12 h', 'tab');

  expect(phone.clockLink.getDisplay()?.text).toBe('6:45');
});

it('sends the warning time from Settings', async () => {
  const phone = await launchConnectedApp('Settings');

  await tapControl('Warning before the end');
  await tapControl('30 s');

  expect(phone.clockLink.getDisplay()?.warnSec).toBe(30);
});
