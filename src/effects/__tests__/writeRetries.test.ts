import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createCoreFixture } from '../../../test-support/createCoreFixture';
import { startWriteRetries } from '../writeRetries';

async function rejectWrite() {
  const fixture = await createCoreFixture();
  startWriteRetries(fixture, fixture);
  fixture.keyValueStore.isRejectingWrites = true;
  fixture.storage.write('key', 'value');
  await flushPromises();
  return fixture;
}

describe('a failed write', () => {
  it('shows a toast', async () => {
    const { messageStore } = await rejectWrite();

    expect(messageStore.getState().toast).toEqual({
      text: "Couldn't save. Free up some space on your phone.",
      tone: 'error',
    });
  });

  it('is retried when the app leaves the foreground', async () => {
    const { keyValueStore, appLifecycle } = await rejectWrite();
    keyValueStore.isRejectingWrites = false;

    appLifecycle.setActive(false);
    await flushPromises();

    expect(keyValueStore.writtenKeys).toEqual(['key']);
  });

  it('is retried again when the app returns to the foreground', async () => {
    const { keyValueStore, appLifecycle } = await rejectWrite();
    appLifecycle.setActive(false);
    await flushPromises();
    keyValueStore.isRejectingWrites = false;

    appLifecycle.setActive(true);
    await flushPromises();

    expect(keyValueStore.writtenKeys).toEqual(['key']);
  });
});
