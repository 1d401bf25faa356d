import {
  defineConfig,
  type TestProjectInlineConfiguration,
} from "vitest/config"
import { postgresPrograms } from "./scripts/throwaway-postgres.ts"

/**
 * Every server test runs on both databases, but for those named
 * *.postgres.test.ts (races need real connections) or *.embedded.test.ts.
 */
function serverTests(
  name: string,
  other: string,
): TestProjectInlineConfiguration {
  return {
    extends: true,
    test: {
      name,
      include: ["backend/test/**/*.test.ts"],
      exclude: [`**/*.${other}.test.ts`],
      globalSetup: `backend/test/support/${name}-setup.ts`,
      setupFiles: "backend/test/support/quick-passwords.ts",
      // No test runs long enough to repay optimising WebAssembly.
      execArgv: ["--no-wasm-dynamic-tiering", "--no-wasm-tier-up"],
    },
  }
}

const hasPostgres = Boolean(postgresPrograms())
if (!hasPostgres) {
  const missing = "PostgreSQL is not installed, so its tests cannot run."
  if (process.env.CI) throw new Error(missing)
  console.warn(missing)
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    env: { TZ: "UTC" },
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{common,backend}/src/**/*.test.ts"] },
      },
      serverTests("embedded", "postgres"),
      ...(hasPostgres ? [serverTests("postgres", "embedded")] : []),
    ],
  },
})
