import { listBundleErrors } from '../productionBundle';

it('accepts a bundle of production code at the size limit', () => {
  const sources = ['/App.tsx', '/node_modules/expo/src/dev/index.ts'];

  expect(listBundleErrors({ byteCount: 4_700_000, sources })).toEqual([]);
});

it('rejects a file from dev/', () => {
  expect(
    listBundleErrors({ byteCount: 1, sources: ['/App.tsx', '/dev/sampleLibrary.ts'] }),
  ).toEqual(['/dev/sampleLibrary.ts is development code']);
});

it('rejects a bundle over the size limit', () => {
  expect(listBundleErrors({ byteCount: 4_700_001, sources: ['/App.tsx'] })).toEqual([
    'byteCount 4700001 exceeds 4700000',
  ]);
});

it('rejects a source map whose paths it does not recognize', () => {
  expect(listBundleErrors({ byteCount: 1, sources: [] })).toEqual([
    'sources does not include /App.tsx',
  ]);
});
