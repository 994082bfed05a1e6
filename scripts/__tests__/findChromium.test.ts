import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from '../findChromium';

let binDirectory: string;

function createExecutable(commandName: string): string {
  const executablePath = path.join(binDirectory, commandName);
  writeFileSync(executablePath, '', { mode: 0o755 });
  return executablePath;
}

beforeEach(() => {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'roundhouse-'));
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', PATH: binDirectory });
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(binDirectory, { recursive: true });
});

it('prefers CHROMIUM_PATH to PATH', () => {
  createExecutable('chromium');
  process.env.CHROMIUM_PATH = '/opt/browser/chrome';

  expect(findChromium()).toBe('/opt/browser/chrome');
});

it.each(['chromium', 'chromium-browser', 'google-chrome'])('finds %s on PATH', (commandName) => {
  const executablePath = createExecutable(commandName);

  expect(findChromium()).toBe(executablePath);
});

it('names CHROMIUM_PATH when no browser is found', () => {
  expect(findChromium).toThrow('Install Chromium or set CHROMIUM_PATH to its executable.');
});
