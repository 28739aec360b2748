import { defineConfig } from "@playwright/test"
import { execSync } from "node:child_process"

// Differs from the port of `npm run dev`. Runs on different ports share no file.
const port = process.env.PREVIEW_PORT ?? "5174"
const previewUrl = `http://localhost:${port}`
const viteOptions = "--config dev/vite.config.mts --mode development --logLevel error"

const disabledChromiumFeatures = [
  // Chromium renders its address bar's popups for every context, a quarter of a test's CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // --disable-features replaces Playwright's own list, so these repeat the entries that matter.
  "AimEnabled",
  "DialMediaRouteProvider",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "Translate",
]

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
  const command = "command -v chromium || command -v chromium-browser || command -v google-chrome"
  try {
    return execSync(command, { encoding: "utf8" }).trim()
  } catch {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.")
  }
}

export default defineConfig({
  outputDir: `build/test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${disabledChromiumFeatures.join(",")}`],
    },
  },
  projects: [
    { name: "acceptance", testDir: "test/acceptance", testMatch: "**/*.spec.ts" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      testMatch: "**/*.spec.ts",
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    // A development bundle keeps React's warnings, which fail a test.
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
    env: { NODE_ENV: "development", PREVIEW_PORT: port },
    url: previewUrl,
    timeout: 180_000,
  },
})
