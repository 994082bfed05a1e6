import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the system's Chromium. `CHROMIUM_PATH` takes precedence over `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH as string | undefined;
  if (configuredPath) return configuredPath;

  for (const commandName of COMMAND_NAMES) {
    const executablePath = which.sync(commandName, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `None of ${COMMAND_NAMES.join(', ')} is on PATH. ` +
      'Install Chromium or set CHROMIUM_PATH to its executable.',
  );
}
