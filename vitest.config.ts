import { defineConfig } from "vitest/config"

export default defineConfig({
  test: { include: ["{common,backend}/**/*.test.ts"] },
})
