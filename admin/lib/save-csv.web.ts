/** Long enough for a browser that first asks whether to download. */
const KEPT_MS = 60_000

export function saveCsv(bytes: ArrayBuffer, name: string): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }))
  Object.assign(document.createElement("a"), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS)
}
