import { createFakePhone, startProcess } from '../../../test-support/fakePhone';
import { loadStores } from '../../stores/stores';
import { startScreenAwake } from '../screenAwake';

it("releases an earlier activity's tag before it keeps the screen on", async () => {
  const setEnabled = jest.fn();
  const services = { ...startProcess(createFakePhone()), keepAwake: { setEnabled } };
  const stores = await loadStores(services);
  stores.viewStore.setState({ focusedView: 'scoreboard' });

  startScreenAwake(services, stores);

  expect(setEnabled.mock.calls).toEqual([[false], [true]]);
});
