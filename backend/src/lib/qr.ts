import { LRUCache } from "lru-cache"

/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 4

/** The same codes are asked for again and again, and drawing blocks the thread. */
function drawnOnce<Drawing extends object>(
  draw: (qrcode: typeof import("qrcode"), payload: string) => Promise<Drawing>,
): (payload: string) => Promise<Drawing> {
  const drawings = new LRUCache<string, Drawing>({
    max: 200,
    ignoreFetchAbort: true,
    fetchMethod: async (payload) =>
      draw((await import("qrcode")).default, payload),
  })
  return (payload) => drawings.forceFetch(payload)
}

export const qrPicture = drawnOnce((qrcode, payload) =>
  qrcode.toBuffer(payload, { margin: QUIET_ZONE, scale: 12 }),
)

/** The same code as an SVG path to stroke, on a square of `size` modules. */
export type QrOutline = { size: number; path: string }

export const qrOutline = drawnOnce<QrOutline>(async (qrcode, payload) => {
  const { size, data } = qrcode.create(payload).modules
  const rows = Array.from({ length: size }, (_, y) => {
    const modules = data.subarray(y * size, (y + 1) * size).join("")
    const strokes = modules.replace(/0+|1+/g, (run) =>
      run.startsWith("1") ? `h${run.length}` : `m${run.length} 0`,
    )
    return `M${QUIET_ZONE} ${y + QUIET_ZONE + 0.5}${strokes}`
  })
  return { size: size + 2 * QUIET_ZONE, path: rows.join("") }
})
