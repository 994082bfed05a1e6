import { readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';

const SERVICE_PATH = path.join(
  __dirname,
  '../../node_modules/expo-audio/android/src/main/java/expo/modules/audio/service/AudioControlsService.kt',
);

it('gives each lock-screen media session a unique ID', () => {
  const source = readFileSync(SERVICE_PATH, 'utf8');

  const firstBuilderCalls = [...source.matchAll(/MediaSession\.Builder\(.*\)\s+(.*)/g)].map(
    (match) => match[1],
  );

  expect(firstBuilderCalls).toEqual([
    '.setId(UUID.randomUUID().toString())',
    '.setId(UUID.randomUUID().toString())',
  ]);
});

it('compiles the patched source instead of linking the prebuilt library', () => {
  expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-audio');
});
