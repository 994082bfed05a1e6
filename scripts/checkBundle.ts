import { exportBundle, listBundleErrors } from './productionBundle';

for (const platform of ['android', 'ios'] as const) {
  const report = exportBundle(platform);
  console.log(`${platform}: ${report.byteCount} bytes from ${report.sources.length} source files`);
  for (const error of listBundleErrors(report)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
