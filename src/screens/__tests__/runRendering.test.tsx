import { advanceTime, launchApp, startMode } from '../../../test-support/app';
import { createFakePhone } from '../../../test-support/fakePhone';
import * as iconModule from '../../ui/Icon';
import * as textModule from '../../ui/Text';

it('commits once, and runs one JS timer callback, in each second', async () => {
  const phone = createFakePhone();
  const onCommit = jest.fn();
  await launchApp(phone, onCommit);
  await startMode('Tabata');
  onCommit.mockClear();
  phone.time.jsCallbackCount = 0;

  for (let stepIndex = 0; stepIndex < 240; stepIndex += 1) await advanceTime(phone, 250);

  expect([onCommit.mock.calls.length, phone.time.jsCallbackCount]).toEqual([60, 60]);
});

it('re-renders only the time and the totals on a tick', async () => {
  // React keeps the component that it mounted, so the spies have to exist before the first render.
  const Text = jest.spyOn(textModule, 'Text');
  const Icon = jest.spyOn(iconModule, 'Icon');
  const phone = await launchApp();
  await startMode('Randori');
  Text.mockClear();
  Icon.mockClear();

  await advanceTime(phone, 1000);

  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([
    '4:59',
    'Elapsed',
    '0:01',
    'Remaining',
    '28:59',
  ]);
  expect(Icon).not.toHaveBeenCalled();
});
