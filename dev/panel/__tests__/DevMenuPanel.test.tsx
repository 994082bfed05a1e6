import { act, render, screen } from '@testing-library/react-native';
import { registerDevMenuItems } from 'expo-dev-client';

import { flushUpdates, tapControl } from '../../../test-support/app';
import { createFakePhone } from '../../../test-support/fakePhone';
import { DevMenuPanel } from '../DevMenuPanel';

jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));

async function openPanel() {
  const phone = createFakePhone();
  render(<DevMenuPanel clockLink={phone.clockLink} keyValueStore={phone.keyValueStore} />);
  const [menuItem] = jest.mocked(registerDevMenuItems).mock.lastCall?.[0] ?? [];
  act(() => menuItem?.callback());
  await flushUpdates();
  return phone;
}

it('switches the fake clock off from the panel that the developer menu opens', async () => {
  const phone = await openPanel();

  await tapControl('Power', 'switch');

  expect(phone.clockLink.getDisplay()).toBeNull();
});

it('closes on request', async () => {
  await openPanel();

  await tapControl('Close panel');

  expect(screen.queryByTestId('fake-clock-display')).toBeNull();
});
