import {
  defineConfig,
  type TestProjectInlineConfiguration,
} from "vitest/config"
import { doWithout, findProgram } from "./scripts/find-program.ts"
import { postgresPrograms } from "./scripts/throwaway-postgres.ts"

type Options = TestProjectInlineConfiguration["test"]

function serverTests(
  name: string,
  options: Options,
): TestProjectInlineConfiguration {
  return {
    extends: true,
    test: {
      name,
      include: ["backend/test/**/*.test.ts"],
      globalSetup: `backend/test/support/${name}-setup.ts`,
      setupFiles: "backend/test/support/fresh-source.ts",
      ...options,
    },
  }
}

// Every server test runs on every database, but for those named
// *.postgres.test.ts (races need real connections) or *.embedded.test.ts.
// With SKIP_REPEATS, each runs once: on PostgreSQL, the quickest, if it can.
const repeats = !process.env.SKIP_REPEATS
const external: Options = { exclude: ["**/*.embedded.test.ts"] }
const embedded: Options = {
  exclude: ["**/*.postgres.test.ts"],
  // No test runs long enough to repay optimising WebAssembly.
  execArgv: ["--no-wasm-dynamic-tiering", "--no-wasm-tier-up"],
}

function* databases(): Generator<TestProjectInlineConfiguration> {
  if (!postgresPrograms()) {
    doWithout("PostgreSQL")
    return yield serverTests("embedded", embedded)
  }
  yield serverTests("postgres", external)
  if (!repeats) {
    const include = ["backend/test/**/*.embedded.test.ts"]
    return yield serverTests("embedded", { ...embedded, include })
  }
  yield serverTests("embedded", embedded)
  if (!findProgram(["pgbouncer"], ["/usr/sbin"])) return doWithout("PgBouncer")
  yield serverTests("pgbouncer", external)
}

export default defineConfig({
  test: {
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    env: { TZ: "UTC" },
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{common,backend}/src/**/*.test.ts"] },
      },
      ...databases(),
    ],
  },
})
