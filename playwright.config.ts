import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { findChromium } from "./scripts/chromium";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/support/servePreview.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  }
});
