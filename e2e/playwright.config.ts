import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const LANGUAGE_TAGS = { en: 'en-HK', 'zh-Hant': 'zh-HK', 'zh-Hans': 'zh-CN' };

export default defineConfig({
  outputDir: 'output/results',
  // Each worker starts and seeds a server of its own.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: LANGUAGE_TAGS.en,
    // Far from Hong Kong, so that a time shown in the phone's zone fails a test.
    timezoneId: 'America/Vancouver',
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    isMobile: true,
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    ...Object.entries(LANGUAGE_TAGS).map(([appLocale, locale]) => ({
      name: `screenshots-${appLocale}`,
      testDir: 'screenshots',
      use: { locale, deviceScaleFactor: 2 },
    })),
  ],
});
