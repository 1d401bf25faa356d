// An .xlsx file is a zip archive of XML parts, which are read as streams.
import { limits } from "@chat-orders/common/rules/limits"
import { decode, Parser } from "saxen"
import { type Entry, fromBufferPromise } from "yauzl"
import { workbookTooLarge } from "../refusals"

const MOST_UNPACKED_BYTES = 6 * limits.importBytes
const MOST_PARTS = 20_000

export type Attributes = Partial<Record<string, string>>

/** Tags come without their namespace prefix, and text as it is written. */
export type XmlReader = {
  open: (tag: string, attributes: () => Attributes) => void
  text?: (text: string) => void
  close?: (tag: string) => void
  done?: () => boolean
}

/** Reads the part at a path. One that is missing reads as empty. */
export type Archive = (path: string, reader: XmlReader) => Promise<void>

export function unescapeXml(text = ""): string {
  // saxen would cut an emoji's number down to 16 bits.
  return text.replace(/&#(\w+);|&\w+;/g, (entity, code?: string) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : decode(entity),
  )
}

function unprefixed(tag: string): string {
  return tag.slice(tag.indexOf(":") + 1)
}

/** The stated sizes are checked first, and yauzl holds each part to its own. */
export async function openArchive(bytes: Buffer): Promise<Archive> {
  const zip = await fromBufferPromise(bytes)
  if (zip.entryCount > MOST_PARTS) throw workbookTooLarge()
  const parts = new Map<string, Entry>()
  let unpacked = 0
  for await (const part of zip.eachEntry()) {
    if (!/\.(xml|rels)$/i.test(part.fileName)) continue
    unpacked += part.uncompressedSize
    if (unpacked > MOST_UNPACKED_BYTES) throw workbookTooLarge()
    parts.set(`/${part.fileName.toLowerCase()}`, part)
  }

  return async (path, { open, text, close, done }) => {
    const part = parts.get(path.toLowerCase())
    if (!part) return
    const parser = new Parser()
      .on("openTag", (tag, attributes) => open(unprefixed(tag), attributes))
      .on("text", (written) => text?.(written))
      .on("cdata", (plain) => text?.(plain.replaceAll("&", "&amp;")))
      .on("closeTag", (tag) => close?.(unprefixed(tag)))
    const xml = await zip.openReadStreamPromise(part)
    for await (const chunk of xml.setEncoding("utf8")) {
      parser.write(chunk)
      if (done?.()) return
    }
    parser.end()
  }
}
