import { defineConfig } from "@playwright/test"
import { lightestChromium } from "./scripts/chromium"

export default defineConfig({
  testDir: "e2e",
  // Playwright's loader resolves packages and JSX in a way of its own.
  build: { external: ["**/{backend,common}/{src,test}/**"] },
  globalSetup: "./e2e/support/database.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    launchOptions: lightestChromium(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // Far from the shop's, so that a time shown in the device's zone is noticed.
    timezoneId: "America/New_York",
    permissions: ["clipboard-read", "clipboard-write"],
    // The tests of the installed app allow it. In the rest it would hide requests from `route`.
    serviceWorkers: "block",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
  },
})
