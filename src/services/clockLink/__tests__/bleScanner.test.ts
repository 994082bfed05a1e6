import { Platform } from 'react-native';

import { createBleFixture } from '../../../../test-support/createBleFixture';

function startScan() {
  const fixture = createBleFixture();
  const onAdvertisement = jest.fn();
  const onEnd = jest.fn();
  return { ...fixture, onAdvertisement, onEnd, stop: fixture.link.scan(onAdvertisement, onEnd) };
}

it('filters on the UART service', () => {
  const { nativeModule } = startScan();

  expect(nativeModule.startDeviceScan.mock.calls).toEqual([
    [['6E400001-B5A3-F393-E0A9-E50E24DCCA9E'], { scanMode: 2 }],
  ]);
});

it('prefers the advertised name to the cached one', () => {
  const { advertise, onAdvertisement } = startScan();

  advertise({ id: 'A', name: 'Old name', localName: 'Mat 2', rssi: -70 });

  expect(onAdvertisement.mock.calls).toEqual([[{ id: 'A', name: 'Mat 2', rssi: -70 }]]);
});

it('stops the native scan and finishes after 10 s', async () => {
  const { time, nativeModule, onEnd } = startScan();

  await time.advance(10_000);

  expect(onEnd.mock.calls).toEqual([['finished']]);
  expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it.each([
  [601, 'locationOff'],
  [600, 'failed'],
])('ends once on error %d, as %s', async (errorCode, expected) => {
  const { time, failScan, onEnd } = startScan();

  failScan(errorCode);
  await time.advance(10_000);

  expect(onEnd.mock.calls).toEqual([[expected]]);
});

it('reports nothing after it is stopped', async () => {
  const { time, advertise, onAdvertisement, onEnd, stop } = startScan();

  stop();
  advertise({ id: 'A' });
  await time.advance(10_000);

  expect([onAdvertisement.mock.calls, onEnd.mock.calls]).toEqual([[], []]);
});

it('stops a scan before it starts another', () => {
  const { link, advertise, onAdvertisement } = startScan();

  link.scan(jest.fn(), jest.fn());
  advertise({ id: 'A' });

  expect(onAdvertisement).not.toHaveBeenCalled();
});

it('delays a sixth scan within 30 s, on Android only', async () => {
  const { time, link, nativeModule } = startScan();

  for (let scanIndex = 0; scanIndex < 5; scanIndex += 1) link.scan(jest.fn(), jest.fn());
  await time.advance(30_000);
  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(Platform.OS === 'android' ? 5 : 6);

  await time.advance(1000);
  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(6);
});
