import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export interface BundleReport {
  /** The bytecode and assets, without source maps. */
  byteCount: number;
  /** Every source file in the bundle, as the source map names it. */
  sources: string[];
}

/** Runs `expo export` for the production entry into `dist/<platform>`. */
export function exportBundle(platform: 'android' | 'ios'): BundleReport {
  const outputDirectory = path.join('dist', platform);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const report: BundleReport = { byteCount: 0, sources: [] };
  for (const relativePath of readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })) {
    const filePath = path.join(outputDirectory, relativePath);
    const stats = statSync(filePath);
    if (filePath.endsWith('.map')) {
      const { sources } = JSON.parse(readFileSync(filePath, 'utf8')) as { sources: string[] };
      report.sources.push(...sources);
    } else if (stats.isFile()) {
      report.byteCount += stats.size;
    }
  }
  return report;
}

const MAX_BUNDLE_BYTES = 4_700_000;

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test-support)\/|node_modules\/react-native-web\//;

/** Lists the reasons why a bundle must not ship. */
export function listBundleErrors({ byteCount, sources }: BundleReport): string[] {
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${source} is development code`);
  // If the map's path format changed, the filter above would pass every bundle.
  if (!sources.includes('/App.tsx')) errors.push('sources does not include /App.tsx');
  if (byteCount > MAX_BUNDLE_BYTES)
    errors.push(`byteCount ${byteCount} exceeds ${MAX_BUNDLE_BYTES}`);
  return errors;
}
