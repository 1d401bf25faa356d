import { printAsync } from "expo-print"
import { contentOf, pageRule, PAPERS, type Printout } from "./printout"

/** Whole, since Android takes integers. */
const points = (millimetres: number): number =>
  Math.round((millimetres * 72) / 25.4)

/** Opens the system's print dialog. iOS reads the page from the options, Android from the CSS. */
export async function print(printout: Printout): Promise<void> {
  const { width, height } = PAPERS[printout.paper]
  const margin = points(printout.margin)
  await printAsync({
    html: `<!doctype html><meta charset="utf-8"><style>${pageRule(printout)}</style>${contentOf(printout)}`,
    width: points(width),
    height: points(height),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  }).catch((error: { code?: string }) => {
    // iOS rejects when the user closes the dialog.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error
  })
}
