import type { Markup } from "./markup"

/** In millimetres. Office printers cannot reach as near the edge as label printers. */
export const PAPERS = {
  sticker: { width: 100, height: 150, edge: 4 },
  a4: { width: 210, height: 297, edge: 6.5 },
}
export type Paper = keyof typeof PAPERS

export type Printout = {
  paper: Paper
  /** Around each page, in millimetres. */
  margin: number
  styles: string
  body: Markup
}

export function pageRule({ paper, margin }: Printout): string {
  const { width, height } = PAPERS[paper]
  return `@page { size: ${width}mm ${height}mm; margin: ${margin}mm }`
}

/** The app's fonts on the web. A phone prints in its own, which always include Thai. */
const TYPE = `
  * { box-sizing: border-box; margin: 0 }
  article { font: 9pt/1.5 Inter-regular, Thai-regular, system-ui, sans-serif;
    font-synthesis: none; color: black; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  b, h1, th { font-family: Inter-bold, Thai-bold, system-ui, sans-serif }`

export function contentOf({ styles, body }: Printout): string {
  return `<style>${TYPE}${styles}</style><article>${body.source}</article>`
}
