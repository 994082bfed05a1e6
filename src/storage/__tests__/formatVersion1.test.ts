import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import { createLibraryFixture } from '../../../test-support/createLibraryFixture';
import { describeSegments, getItemSegments, type Library } from '../../domain/library/libraryItem';
import { describeSegment } from '../../domain/workout/describeSegment';

import exportFile from './fixtures/exportVersion1.json';
import storedValues from './fixtures/storageVersion1.json';

// The fixtures are what version 1 wrote to users' phones and files. Never edit them.

const EXPECTED_ITEMS = [
  ['Tuesday Judo', true, '48:00 · 3 segments'],
  ['Circuit d’été 🥊', false, '25:50 + open · 4 segments'],
  ['Burpees', true, '3:50 · 1 segment'],
];

function listItems({ workouts, exercises }: Library) {
  return [...workouts, ...exercises].map((item) => [
    item.name,
    item.favourite,
    describeSegments(getItemSegments(item)),
  ]);
}

function launchOnVersion1() {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.values = new Map(Object.entries(storedValues));
  return createLibraryFixture(keyValueStore);
}

describe('version 1', () => {
  it('opens stored workouts and exercises', async () => {
    expect(listItems((await launchOnVersion1()).getLibrary())).toEqual(EXPECTED_ITEMS);
  });

  it('opens stored settings', async () => {
    expect((await launchOnVersion1()).settingsStore.getState().settings).toEqual({
      defaultPrepSec: 5,
      sound: false,
      vibrate: false,
      warnSec: 30,
      clock24h: false,
      countdownTicks: false,
      announcements: true,
    });
  });

  it('opens stored mode values', async () => {
    const { modeValues } = (await launchOnVersion1()).settingsStore.getState();

    expect(Object.values(modeValues).map(describeSegment)).toEqual([
      '7 × 4:00 · 0:45 rest',
      '6 × 0:20 · 0:10 rest',
      '10 × 1:00',
      '40:00',
      'Counts up to 20:00',
    ]);
  });

  it('imports an export file', async () => {
    const { transfer, fileExchange, getLibrary } = await createLibraryFixture();
    fileExchange.pickedText = JSON.stringify(exportFile);

    const preview = await transfer.previewImport();
    if (preview.status === 'ready') getLibrary().importItems(preview.incoming);

    expect(listItems(getLibrary())).toEqual(EXPECTED_ITEMS);
  });
});
