import which from 'which';

const FULL_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(commands: string[]): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${commands.join(', ')}: set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Prefers the headless shell, which opens a page in half the time. */
export function findChromium(): string {
  return findExecutable(['chromium-headless-shell', ...FULL_COMMANDS]);
}

/** The headless shell has no notifications. */
export function findFullChromium(): string {
  return findExecutable(FULL_COMMANDS);
}
