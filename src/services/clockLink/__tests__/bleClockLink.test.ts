import { flushPromises } from '../../../../dev/fakes/fakeSystemTime';
import { createBleFixture } from '../../../../test-support/createBleFixture';

async function createConnectedFixture() {
  const fixture = createBleFixture();
  await fixture.link.connect('A');
  return fixture;
}

describe('connection', () => {
  it('passes a timeout to the native connect', async () => {
    const { nativeModule } = await createConnectedFixture();

    expect(nativeModule.connectToDevice.mock.calls).toEqual([['A', { timeout: 4500 }]]);
  });

  it('discovers and subscribes again on every connection', async () => {
    const { link, nativeModule, emitDisconnection, notify, replies } =
      await createConnectedFixture();

    emitDisconnection('A');
    await link.connect('A');
    notify('$1 ACK\n');

    expect(nativeModule.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(2);
    expect(replies).toEqual(['$1 ACK']);
  });

  it('reports a drop once, although removing the monitor reports error 2', async () => {
    const { emitDisconnection, linkStates } = await createConnectedFixture();

    emitDisconnection('A');
    await flushPromises();

    expect(linkStates).toEqual(['connected', 'disconnected']);
  });

  it('does not report the disconnection event of a failed attempt', async () => {
    const { link, nativeModule, emitDisconnection, createError, linkStates } = createBleFixture();
    nativeModule.connectToDevice.mockImplementation((id) => {
      emitDisconnection(id);
      return Promise.reject(createError(200));
    });

    await expect(link.connect('A')).rejects.toMatchObject({ errorCode: 200 });
    expect(linkStates).toEqual([]);
  });

  it('releases the device when discovery fails', async () => {
    const { link, nativeModule, createError } = createBleFixture();
    nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(createError(300));

    await expect(link.connect('A')).rejects.toMatchObject({ errorCode: 300 });
    expect(nativeModule.cancelDeviceConnection.mock.calls).toEqual([['A']]);
  });

  it('rejects an attempt that a disconnect cancels', async () => {
    const { link } = createBleFixture();

    const attempt = link.connect('A');
    void link.disconnect();

    await expect(attempt).rejects.toThrow('connection to A has ended');
  });

  it('replaces a connection without reporting a drop', async () => {
    const { link, nativeModule, linkStates } = await createConnectedFixture();

    await link.connect('B');

    expect(nativeModule.cancelDeviceConnection.mock.calls).toEqual([['A']]);
    expect(linkStates).toEqual(['connected', 'connected']);
  });

  it('connects to the connected device again only after its cancellation', async () => {
    const { link, nativeModule, emitDisconnection } = await createConnectedFixture();
    nativeModule.cancelDeviceConnection.mockImplementationOnce(async (id) => {
      await flushPromises();
      emitDisconnection(id);
      return { id };
    });

    await link.connect('A');

    await expect(nativeModule.isDeviceConnected('A')).resolves.toBe(true);
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  it('reports a drop when the monitor fails', async () => {
    const { failMonitor, linkStates } = await createConnectedFixture();

    failMonitor(403);
    await flushPromises();

    expect(linkStates).toEqual(['connected', 'disconnected']);
  });

  it('reports a drop when Bluetooth is switched off', async () => {
    const { setAdapterState, linkStates } = await createConnectedFixture();

    setAdapterState('PoweredOff');

    expect(linkStates).toEqual(['connected', 'disconnected']);
  });
});

describe('writes', () => {
  it('splits frames into chunks of 20 bytes without interleaving them', async () => {
    const { link, listWrittenChunks } = await createConnectedFixture();

    void link.send(() => '$7 ADD R 0 W 1 30000 70\n');
    await link.send(() => '$8 PAUSE P 0 W 1 35000 70\n');

    expect(listWrittenChunks()).toEqual([
      '$7 ADD R 0 W 1 30000',
      ' 70\n',
      '$8 PAUSE P 0 W 1 350',
      '00 70\n',
    ]);
  });

  it('creates a frame only when the previous one has been written', async () => {
    const { link, listWrittenChunks } = await createConnectedFixture();

    void link.send(() => '$1 HELLO\n');
    await link.send(() => `after ${listWrittenChunks().length}`);

    expect(listWrittenChunks()).toEqual(['$1 HELLO\n', 'after 1']);
  });

  it('writes nothing for a frame that is no longer needed', async () => {
    const { link, listWrittenChunks } = await createConnectedFixture();

    await link.send(() => null);

    expect(listWrittenChunks()).toEqual([]);
  });

  it('abandons a frame whose chunk fails and writes the next frame', async () => {
    const { link, nativeModule, createError, listWrittenChunks } = await createConnectedFixture();
    nativeModule.writeCharacteristicForDevice.mockRejectedValueOnce(createError(401));

    await expect(link.send(() => '$7 ADD R 0 W 1 30000 70\n')).rejects.toBeDefined();
    await link.send(() => '$8 SHOW TIME\n');

    expect(listWrittenChunks()).toEqual(['$7 ADD R 0 W 1 30000', '$8 SHOW TIME\n']);
  });

  it('does not queue behind a hanging write of an earlier connection', async () => {
    const { link, nativeModule, emitDisconnection, listWrittenChunks } =
      await createConnectedFixture();
    nativeModule.writeCharacteristicForDevice.mockReturnValueOnce(new Promise(() => undefined));
    void link.send(() => '$9 SHOW TIME\n').catch(() => undefined);
    await flushPromises();

    emitDisconnection('A');
    await link.connect('A');
    await link.send(() => '$1 HELLO\n');

    expect(listWrittenChunks()).toEqual(['$9 SHOW TIME\n', '$1 HELLO\n']);
  });

  it('rejects a frame while disconnected', async () => {
    const { link } = createBleFixture();

    await expect(link.send(() => '$1 HELLO\n')).rejects.toThrow('no clock is connected');
  });
});

describe('replies', () => {
  it.each([
    ['joins a split reply', ['$1 AC', 'K 1 1.', '0.0\n'], ['$1 ACK 1 1.0.0']],
    ['separates two replies', ['$1 ACK\n$2 A', 'CK\n'], ['$1 ACK', '$2 ACK']],
    ['skips bytes outside a reply', ['\x00\xffboot\n$1 ACK\n\n'], ['$1 ACK']],
    ['discards a partial reply at the next $', ['$1 AC', '$2 ACK\n'], ['$2 ACK']],
    ['drops a reply with a garbage byte', ['$1 A\xfeCK\n$2 ACK\n'], ['$2 ACK']],
    ['drops an oversized reply', ['$1 ACK 1 ', 'x'.repeat(500), '\n$2 ACK\n'], ['$2 ACK']],
  ])('%s', async (_name, notifications, expected) => {
    const { notify, replies } = await createConnectedFixture();

    notifications.forEach(notify);

    expect(replies).toEqual(expected);
  });
});
