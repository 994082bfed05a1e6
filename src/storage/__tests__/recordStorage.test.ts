import * as v from 'valibot';

import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { createCoreFixture } from '../../../test-support/createCoreFixture';

describe('writes', () => {
  it('land in order when the first one is slow', async () => {
    const { storage, keyValueStore, time } = await createCoreFixture();
    const { setItem } = keyValueStore;
    jest.spyOn(keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise<void>((resolve) => time.external.startTimeout(resolve, 500));
      return setItem(key, value);
    });

    storage.write('key', 'first');
    await time.advance(100);
    storage.write('key', 'second');
    await time.advance(1000);

    expect(keyValueStore.values.get('key')).toBe('{"formatVersion":1,"data":"second"}');
  });

  it('do not bring back a record that was removed after its write failed', async () => {
    const { storage, keyValueStore } = await createCoreFixture();
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    storage.write('key', 'value');
    await flushPromises();

    storage.remove('key');
    storage.retryFailedWrites();
    await flushPromises();

    expect(keyValueStore.values.has('key')).toBe(false);
  });

  it('continue with other keys after one is rejected', async () => {
    const { storage, keyValueStore } = await createCoreFixture();
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

    storage.write('first', 1);
    storage.write('second', 2);
    await flushPromises();

    expect(keyValueStore.writtenKeys).toEqual(['second']);
  });
});

describe('an unreadable value', () => {
  async function readDamagedValue() {
    const fixture = await createCoreFixture();
    fixture.keyValueStore.values.set('key', '{"formatV');
    await fixture.storage.read('key', v.string());
    return { ...fixture, copyKey: `unreadable/key/${fixture.time.getWallTimeMs()}` };
  }

  it('is copied before a write replaces it', async () => {
    const { storage, keyValueStore, copyKey } = await readDamagedValue();

    storage.write('key', 'new');
    await flushPromises();

    expect([...keyValueStore.values]).toEqual([
      ['key', '{"formatVersion":1,"data":"new"}'],
      [copyKey, '{"formatV'],
    ]);
  });

  it('is copied before it is removed', async () => {
    const { storage, keyValueStore, copyKey } = await readDamagedValue();

    storage.remove('key');
    await flushPromises();

    expect([...keyValueStore.values]).toEqual([[copyKey, '{"formatV']]);
  });

  it('is not replaced while it cannot be copied', async () => {
    const { storage, keyValueStore } = await readDamagedValue();
    keyValueStore.unreadableKeys.add('key');

    storage.write('key', 'new');
    await flushPromises();

    expect([...keyValueStore.values]).toEqual([['key', '{"formatV']]);
  });
});
