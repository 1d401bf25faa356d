import expo from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"

const tests = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"]

/** Imports run one way: files under `folder` may not import these. */
function forbid(folder, ...groups) {
  const side = folder.startsWith("admin") ? "backend" : "admin"
  const others = [`@chat-orders/${side}`, `**/${side}/**`]
  const patterns = [{ group: [...others, ...groups.flat()] }]
  return {
    files: [`${folder}/**`],
    ignores: tests,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  }
}

const layers = (...names) => names.map((name) => `**/${name}/**`)
const screens = (...names) => names.map((name) => `@/${name}/**`)
const http = ["express", ...layers("routes", "controllers", "middleware")]
const prisma = layers("generated", "database")
const program = layers("demo", "cli", "backup")
const trade = ["order*", "balance", "totals", "promptpay", "transfer*"].map(
  (name) => `@chat-orders/common/*/${name}`,
)

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/generated", "data"]),
  { files: ["admin/**"], extends: [expo] },
  {
    ignores: ["admin/**"],
    extends: [typescript.configs.recommended],
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["admin/**"],
    // Parsing the libraries would take most of lint's time.
    settings: { "import/ignore": ["node_modules"] },
    // tsc resolves the source's imports, and the test runners their own.
    rules: { "import/no-unresolved": "off", "import/namespace": "off" },
  },
  {
    files: ["{backend,common}/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...["mock", "doMock"].map((property) => ({
          object: "vi",
          property,
          message: "Test files share a process. Use vi.spyOn.",
        })),
      ],
    },
  },

  forbid("common", layers("backend"), "node:*", "react*"),
  forbid("backend/src"),
  forbid("backend/src/routes", program, prisma, layers("services")),
  forbid("backend/src/{controllers,middleware}", program, layers("routes")),
  forbid("backend/src/controllers", program, prisma, layers("routes")),
  forbid("backend/src/services", program, http, layers("pages")),
  forbid("backend/src/services/catalogue/import", program, http, prisma),
  forbid(
    "backend/src/{chat,email,pages}",
    program,
    http,
    prisma,
    layers("services"),
  ),
  forbid(
    "backend/src/lib",
    program,
    http,
    layers("services", "chat", "email", "pages"),
    trade,
  ),
  forbid("admin"),
  forbid("admin/components", screens("app")),
  forbid("admin/{queries,store,providers}", screens("app", "components")),
  forbid(
    "admin/services",
    screens("app", "components", "queries", "store", "providers"),
  ),
  forbid(
    "admin/lib",
    screens("app", "components", "queries", "store", "providers", "services"),
  ),
)
