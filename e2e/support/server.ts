import { tsImport } from "tsx/esm/api"

/**
 * The server and its tests' helpers, loaded by tsx as everywhere else, since
 * Playwright's own loader resolves packages and JSX differently. Specs import
 * them from here, to get the copy that is running.
 */
export const {
  ADDRESS,
  PASSWORD,
  client,
  configure,
  database,
  form,
  ok,
  openShop,
  signIn,
  startServer,
}: typeof import("./server-source") = await tsImport(
  "./server-source.ts",
  import.meta.url,
)
