import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appJson from '../../app.json';
import withoutReleaseInternet from '../withoutReleaseInternet';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'roundhouse-'));

afterAll(() => {
  rmSync(projectRoot, { recursive: true });
});

// Introspection skips mods that write files, so this runs the mod in an empty project.
it('removes INTERNET in the release manifest', async () => {
  const config = withoutReleaseInternet({ name: 'Roundhouse', slug: 'roundhouse' });

  await compileModsAsync(config, { projectRoot, platforms: ['android'] });

  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
  );
  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ]);
});

it('is listed in app.json', () => {
  expect(appJson.expo.plugins).toContain('./plugins/withoutReleaseInternet');
});
