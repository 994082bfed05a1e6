import { keepAwake } from '../keepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag: string) => Promise.resolve(mockActiveTags.add(tag)),
  deactivateKeepAwake: (tag: string) => Promise.resolve(mockActiveTags.delete(tag)),
}));

it('releases the lock that it took', () => {
  keepAwake.setEnabled(true);
  const enabledTagCount = mockActiveTags.size;
  keepAwake.setEnabled(false);

  expect([enabledTagCount, mockActiveTags.size]).toEqual([1, 0]);
});
