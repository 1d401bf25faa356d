import { z } from "zod"
import { paths } from "../lib/paths"
import { fontFaces } from "../pages/fonts"
import { action } from "./action"

const fontParams = z.object({ file: z.enum(fontFaces.map(({ file }) => file)) })

export const font = action(
  { params: fontParams, sends: "font/woff2" },
  ({ params, res }) =>
    res.sendFile(params.file, {
      root: paths.pages,
      headers: { "Cache-Control": "public, max-age=2592000" },
    }),
)
