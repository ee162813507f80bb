import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the browser in CHROMIUM_PATH, else one on the PATH, else an installed Chrome. */
export function launchOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  };
}
