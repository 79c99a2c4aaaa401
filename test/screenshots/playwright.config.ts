import { defineConfig } from "@playwright/test";

export default defineConfig({
  testMatch: "take.ts",
  globalSetup: "../support/browser/setup.ts",
  outputDir: "../../test-results/screenshots",
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 15_000 },
  reporter: "list",
});
