import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

const PORT = 4173;
const VITE = '--config dev/vite.config.mts --logLevel error';

/** Set APP_URL to test a preview that is already running, such as that of `npm run dev`. */
const { APP_URL } = process.env;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
  },
  webServer: APP_URL
    ? undefined
    : {
        command: `npx vite build ${VITE} && npx vite preview ${VITE} --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 180_000,
      },
});
