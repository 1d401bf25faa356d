import { readFile } from "node:fs/promises"
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader"

// Left alone, the library would fetch its binary from a CDN.
const binary = import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm")
const wasmBinary = new Uint8Array(await readFile(new URL(binary))).buffer
prepareZXingModule({ overrides: { wasmBinary } })

/** The text of every QR code in a JPEG, PNG or PGM. It blocks the thread. */
export async function readQrCodes(image: Uint8Array): Promise<string[]> {
  const codes = await readBarcodes(image, {
    formats: ["QRCode"],
    maxNumberOfSymbols: 4,
  })
  return codes.map((code) => code.text)
}
