// No .xlsx library gives merged cells and number formats from a stream.
import { posix } from "node:path"
import { format, isDateFormat, isPercentFormat } from "numfmt"
import { Refusal } from "../../../../lib/refusal"
import { workbookTooLarge, wrongFormat } from "../refusals"
import {
  type Archive,
  type Attributes,
  openArchive,
  unescapeXml,
} from "./archive"
import { MOST_CELLS, type Sheet, TOP_ROWS } from "./sheet"
import { type Book, CellText, type Display, readWorksheet } from "./worksheet"

const MOST_SHEETS = 100

/** An .xlsx file is a zip archive, whatever its name. */
export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString("latin1", 0, 4) === "PK\x03\x04"
}

/** The paths of the parts that one refers to, by id and also by kind. */
async function partsOf(
  archive: Archive,
  path: string,
): Promise<Map<string, string>> {
  const { dir, base } = posix.parse(path)
  const parts = new Map<string, string>()
  await archive(posix.join(dir, "_rels", `${base}.rels`), {
    open(_, attributes) {
      const { Id = "", Type = "", Target = "" } = attributes()
      const target = posix.resolve(dir, Target)
      parts.set(Id, target).set(posix.basename(Type), target)
    },
  })
  return parts
}

async function readStrings(archive: Archive, path = ""): Promise<string[]> {
  const strings: string[] = []
  const content = new CellText()
  await archive(path, {
    open: content.open,
    text: content.text,
    close(tag) {
      content.close(tag)
      if (tag === "si") strings.push(content.take())
      if (strings.length > MOST_CELLS) throw workbookTooLarge()
    },
  })
  return strings
}

/** The ids of the built-in formats that are dates, the Thai ones among them. */
const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8]|7[1-47]|81)$/
const BUILT_IN_PERCENT = /^(9|10)$/
/** Pads with zeros, as 00000 and "P-"000 do. */
const PADDED = /^(?!.*[#.,;?])[^0]*0.*0/

/** Undefined where the number itself says all that the cell shows. */
function displayFor(
  id: string,
  code: string,
  dayZero: number,
): Display | undefined {
  if (BUILT_IN_DATE.test(id) || isDateFormat(code)) {
    return (days) =>
      format("yyyy-mm-dd hh:mm:ss", days + dayZero).replace(" 00:00:00", "")
  }
  if (BUILT_IN_PERCENT.test(id) || isPercentFormat(code)) {
    return (share) => format("0.##%", share).replace(".%", "%")
  }
  if (!PADDED.test(code.replace(/\[.*?\]|".*?"/g, ""))) return undefined
  return (number) =>
    Number.isInteger(number) ? format(code, number, { throws: false }) : number
}

async function readDisplays(
  archive: Archive,
  path = "",
  dayZero: number,
): Promise<Book["displays"]> {
  const codes = new Map<string, string>()
  const displays: Book["displays"] = []
  let ofCells = false
  await archive(path, {
    open(tag, attributes) {
      ofCells ||= tag === "cellXfs"
      const { numFmtId: id = "0", formatCode } = attributes()
      if (tag === "numFmt") codes.set(id, unescapeXml(formatCode).slice(0, 255))
      if (tag !== "xf" || !ofCells) return
      displays.push(displayFor(id, codes.get(id) ?? "General", dayZero))
    },
    close(tag) {
      ofCells &&= tag !== "cellXfs"
    },
  })
  return displays
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const archive = await openArchive(bytes)
  const main = (await partsOf(archive, "/")).get("officeDocument") ?? "/"
  const parts = await partsOf(archive, main)
  const listed: Attributes[] = []
  let dayZero = 0
  await archive(main, {
    open(tag, attributes) {
      const { date1904 = "", state = "visible" } = attributes()
      if (/1|true/.test(date1904)) dayZero = 1462
      if (tag === "sheet" && state === "visible") listed.push(attributes())
    },
  })
  if (listed.length === 0) throw wrongFormat()
  const book = {
    archive,
    strings: await readStrings(archive, parts.get("sharedStrings")),
    displays: await readDisplays(archive, parts.get("styles"), dayZero),
  }
  const sheets: Sheet[] = []
  for (const sheet of listed.slice(0, MOST_SHEETS)) {
    const [, id = ""] =
      Object.entries(sheet).find(([key]) => key.endsWith(":id")) ?? []
    const path = parts.get(id) ?? ""
    sheets.push({
      name: unescapeXml(sheet.name).trim(),
      top: await readWorksheet(book, path, TOP_ROWS),
      async rowsFrom(first) {
        const rows = await readWorksheet(book, path).catch(refuse)
        return rows.filter(({ row }) => row >= first)
      },
    })
  }
  return sheets
}

function refuse(error: unknown): never {
  throw error instanceof Refusal ? error : wrongFormat()
}

/** The sheets that are not hidden. */
export function openWorkbook(bytes: Buffer): Promise<Sheet[]> {
  return readSheets(bytes).catch(refuse)
}
