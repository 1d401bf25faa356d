// What the owner must settle before a file is applied.
import type {
  ImportField,
  ImportQuestion,
} from "@chat-orders/common/schemas/product-import"
import type { Wording } from "@chat-orders/common/words/language"
import { quoted } from "./reasons"

export type Question = Omit<ImportQuestion, "message"> & { message: Wording }

type Titled = { title: string }
type Named = { name: string; variant?: string | null }

const WHICH_COLUMN: Partial<Record<ImportField, Wording>> = {
  name: { en: "the product's name", th: "ชื่อสินค้า" },
  sku: { en: "the SKU", th: "รหัสสินค้า" },
  price: { en: "the selling price", th: "ราคาขาย" },
  sale_price: { en: "the sale price", th: "ราคาลด" },
  stock: { en: "the stock that is left", th: "จำนวนคงเหลือ" },
  sale_starts: { en: "the start of the sale", th: "วันเริ่มลดราคา" },
  sale_ends: { en: "the end of the sale", th: "วันสิ้นสุดการลดราคา" },
}

export function labelOf({ name, variant }: Named): string {
  return quoted(variant ? `${name} ${variant}` : name)
}

function titlesOf(columns: Titled[]): string[] {
  return columns.map(({ title }) => title)
}

export function columnQuestion(
  field: ImportField,
  columns: Titled[],
): Question {
  const { en = field, th = field } = WHICH_COLUMN[field] ?? {}
  const message = { en: `Which column is ${en}?`, th: `คอลัมน์ใดคือ${th}` }
  return { kind: "column", field, titles: titlesOf(columns), message }
}

export function variantQuestion(product: Named, columns: Titled[]): Question {
  const message = {
    en: `Several rows are named ${labelOf(product)}. Which column tells them apart?`,
    th: `มีหลายแถวชื่อ ${labelOf(product)} คอลัมน์ใดคือตัวเลือกที่ใช้แยกสินค้า`,
  }
  return {
    kind: "column",
    field: "variant",
    titles: titlesOf(columns),
    message,
  }
}

export function repeatsQuestion(
  first: Named & { row: number; sku: string },
  second: number,
  count: number,
  columns: Titled[],
): Question {
  const label = labelOf({ ...first, name: first.name || first.sku })
  const more = count - 1
  const message = {
    en: `Rows ${first.row} and ${second} are both ${label}${more ? `, and ${more} more ${more > 1 ? "rows repeat" : "row repeats"} a product` : ""}. ${columns.length ? "Does a column tell them apart?" : "Leave the repeats out, or correct the file"}`,
    th: `แถว ${first.row} และ ${second} เป็น ${label} เหมือนกัน${more ? ` และมีแถวซ้ำอีก ${more} แถว` : ""} ${columns.length ? "มีคอลัมน์ใดใช้แยกสินค้าหรือไม่" : "โปรดข้ามแถวที่ซ้ำ หรือแก้ไฟล์"}`,
  }
  return {
    kind: "repeats",
    field: "variant",
    titles: titlesOf(columns),
    message,
  }
}

export function renameQuestion(
  stored: Named,
  listed: Named & { row: number },
  count: number,
): Question {
  const [before, after] = [labelOf(stored), labelOf(listed)]
  const more = count - 1
  const message = {
    en: `Row ${listed.row} has the code of ${before}, but is named ${after}.${more ? ` ${more} more ${more > 1 ? "have" : "has"} another name too. Are they the same products?` : " Is it the same product?"}`,
    th: `แถว ${listed.row} ใช้รหัสของ ${before} แต่ชื่อเป็น ${after}${more ? ` และมีอีก ${more} แถวที่ชื่อไม่ตรง` : ""} เป็นสินค้าเดียวกันหรือไม่`,
  }
  return { kind: "rename", field: null, titles: [], message }
}
