import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/support/browser/chromium';
import { readScreenVariant, SCREEN_SIZES } from './test/support/browser/screen-variant';

const variant = readScreenVariant();

export default defineConfig({
  globalSetup: './test/support/browser/build-preview.ts',
  forbidOnly: Boolean(process.env.CI),
  // The report still lists a test that passed only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Each worker runs a browser, an API process and a Celery worker.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    viewport: SCREEN_SIZES[variant.size],
    locale: variant.language,
    deviceScaleFactor: variant.density,
    // Chromium applies text-size-adjust only when it emulates a mobile device.
    isMobile: variant.text !== 100,
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    {
      name: 'screens',
      testDir: 'test/screenshots',
      testMatch: '*.scene.ts',
      timeout: 600_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
