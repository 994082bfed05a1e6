import { addAdvertisement } from '../foundClocks';

const CLOCKS = [{ id: 'A', name: 'Mat 1', signalLevel: 3 }];

it.each([
  [-95, 1],
  [-85, 2],
  [-72, 3],
  [-60, 4],
  [127, 1],
  [null, 1],
])('maps an RSSI of %s to signal level %d', (rssi, expected) => {
  expect(addAdvertisement([], { id: 'A', name: 'Mat 1', rssi })[0]?.signalLevel).toBe(expected);
});

it('returns the same list for an advertisement that adds nothing', () => {
  expect(addAdvertisement(CLOCKS, { id: 'A', name: null, rssi: -80 })).toBe(CLOCKS);
});

it('updates a known clock in place', () => {
  expect(addAdvertisement(CLOCKS, { id: 'A', name: 'Hall', rssi: -50 })).toEqual([
    { id: 'A', name: 'Hall', signalLevel: 4 },
  ]);
});

it('appends an unnamed clock under a default name', () => {
  expect(addAdvertisement(CLOCKS, { id: 'B', name: ' ', rssi: -50 })[1]?.name).toBe('LED clock');
});
