import { defineConfig } from '@playwright/test'
import { findProgram } from './test/support/findProgram'

const port = process.env.PORT ?? '8091'
const baseURL = `http://127.0.0.1:${port}`

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e', fullyParallel: true },
    { name: 'real', testDir: 'test/real' },
  ],
  testMatch: '*.spec.ts',
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: { command: 'node --import tsx dev/preview.ts', url: baseURL, env: { PORT: port }, timeout: 120_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // With neither, Playwright uses the browser that "npx playwright install chromium" brings.
      executablePath: process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser', 'google-chrome'),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
    },
  },
})
