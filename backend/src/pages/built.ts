import { join } from "node:path"
import { paths } from "../lib/paths"

/** Where scripts/build-invoice-assets.ts puts the fonts and the script. */
export const builtPages = join(paths.assets, "..", "dist", "pages")
