import { readFile } from "node:fs/promises"
import { slipVerify } from "promptparse/validate"

type Reader = typeof import("zxing-wasm/reader")

let reader: Promise<Reader> | undefined

async function loadReader(): Promise<Reader> {
  const zxing = await import("zxing-wasm/reader")
  // Left alone, the library would fetch its binary from a CDN.
  const file = import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm")
  const wasmBinary = new Uint8Array(await readFile(new URL(file))).buffer
  zxing.prepareZXingModule({ overrides: { wasmBinary } })
  return zxing
}

/** The text of every QR code in a JPEG or PNG. */
export async function readQrCodes(image: Uint8Array): Promise<string[]> {
  const { readBarcodes } = await (reader ??= loadReader())
  const codes = await readBarcodes(image, {
    formats: ["QRCode"],
    maxNumberOfSymbols: 4,
  })
  return codes.map((code) => code.text)
}

/** "014:00111222233344ABCD12" from the text of a slip's QR, or else null. */
export function bankReferenceIn(payload: string): string | null {
  // promptparse never returns from a field whose length has a minus sign.
  const slip = /^\w+$/.test(payload) && slipVerify(payload)
  return slip ? `${slip.sendingBank}:${slip.transRef}` : null
}

/** Names one transfer. It shows a slip's reuse, never that money arrived. */
export async function readSlipReference(
  image: Uint8Array,
): Promise<string | null> {
  return (await readQrCodes(image)).map(bankReferenceIn).find(Boolean) ?? null
}
