import { limits } from "@chat-orders/common/rules/limits"
import type { AmountProblem } from "@chat-orders/common/rules/money"
import type { Wording } from "@chat-orders/common/words/language"
import { amountProblemWords } from "@chat-orders/common/words/problems"

/** Why a row is skipped, or comes in not quite as written. */
export type Remark = { row: number; reason: Wording }

export function quoted(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`
}

const MOST = limits.productTextLength

export const skipReasons = {
  noName: { en: "The product has no name", th: "ไม่มีชื่อสินค้า" },
  noPrice: { en: "The product has no price", th: "ไม่มีราคา" },
  total: { en: "A total, not a product", th: "เป็นแถวยอดรวม ไม่ใช่สินค้า" },
  pictureOnly: {
    en: "Only an extra picture of a product",
    th: "เป็นเพียงรูปเพิ่มเติมของสินค้า",
  },
  variableParent: {
    en: "A variable product: its variations come in instead",
    th: "เป็นสินค้าหลักที่มีตัวเลือก จะนำเข้าแต่ละตัวเลือกแทน",
  },
  grouped: {
    en: "A grouped product: its parts come in instead",
    th: "เป็นชุดสินค้า จะนำเข้าสินค้าแต่ละชิ้นแทน",
  },
  external: {
    en: "An external product, sold on another site",
    th: "เป็นสินค้าภายนอกที่ขายบนเว็บอื่น",
  },
  overflows: {
    en: "The row has more cells than the header. Put quotation marks around a name or price that has a comma",
    th: "แถวนี้มีช่องมากกว่าหัวตาราง โปรดใส่เครื่องหมายคำพูดครอบชื่อหรือราคาที่มีจุลภาค",
  },
  tooLong: {
    en: `The name, variant or SKU is longer than ${MOST} characters`,
    th: `ชื่อ ตัวเลือก หรือรหัสสินค้ายาวเกิน ${MOST} ตัวอักษร`,
  },
  garbled: {
    en: "Letters of the name, variant or SKU were lost. Save the original as CSV UTF-8 or .xlsx",
    th: "ตัวอักษรในชื่อ ตัวเลือก หรือรหัสสินค้าเสียหาย โปรดบันทึกต้นฉบับเป็น CSV UTF-8 หรือ .xlsx",
  },
  unclearMatch: {
    en: "The SKU or name does not tell which of the shop's products this is. Give each product its own SKU, or the same name and variant as in the file",
    th: "รหัสหรือชื่อนี้บอกไม่ได้ว่าเป็นสินค้าตัวใดในร้าน โปรดตั้งรหัสไม่ให้ซ้ำกัน หรือแก้ชื่อและตัวเลือกให้ตรงกับในไฟล์",
  },
  unknownSku: (sku: string): Wording => ({
    en: `The row has no name, and no product has the SKU ${quoted(sku)}`,
    th: `แถวนี้ไม่มีชื่อสินค้า และไม่พบรหัส ${quoted(sku)} ในร้าน`,
  }),
  otherName: (label: string): Wording => ({
    en: `Its code belongs to ${label}, which stays as it is`,
    th: `รหัสนี้เป็นของ ${label} ซึ่งจะคงไว้ตามเดิม`,
  }),
  formulaError: {
    en: "A formula has no result. Open the file in a spreadsheet, correct any error, and save it again",
    th: "สูตรในแถวนี้ไม่มีผลลัพธ์ โปรดเปิดไฟล์ในโปรแกรมตาราง แก้ข้อผิดพลาด แล้วบันทึกใหม่",
  },
  otherCurrency: (written: string, own: string): Wording => ({
    en: `The price is in ${written}, and the shop's currency is ${own}`,
    th: `ราคาเป็นสกุล ${written} แต่ร้านใช้ ${own}`,
  }),
  repeats: (row: number): Wording => ({
    en: `The same product as row ${row}`,
    th: `เป็นสินค้าเดียวกับแถว ${row}`,
  }),
  shortenedSku: (sku: string): Wording => ({
    en: `A spreadsheet shortened the SKU to ${quoted(sku)}. Format the column as text and enter it again`,
    th: `โปรแกรมตารางย่อรหัสสินค้าเป็น ${quoted(sku)} โปรดตั้งคอลัมน์เป็นข้อความแล้วกรอกใหม่`,
  }),
  badPrice: (typed: string, problem: AmountProblem): Wording => ({
    en: `Price ${quoted(typed)}: ${amountProblemWords[problem].en}`,
    th: `ราคา ${quoted(typed)}: ${amountProblemWords[problem].th}`,
  }),
  unclearPrice: (typed: string): Wording => ({
    en: `Price ${quoted(typed)} is ambiguous: the mark could mean decimals or thousands. Write it like 1290 or 1.29`,
    th: `ราคา ${quoted(typed)} กำกวม: ไม่แน่ใจว่าเป็นทศนิยมหรือหลักพัน โปรดเขียนเป็น 1290 หรือ 1.29`,
  }),
  badCount: (typed: string): Wording => ({
    en: `Stock ${quoted(typed)} is not a clear count. Write a whole number such as 1200`,
    th: `จำนวนคงเหลือ ${quoted(typed)} ไม่ชัดเจน โปรดกรอกจำนวนเต็ม เช่น 1200`,
  }),
  badSaleDate: (typed: string): Wording => ({
    en: `The sale date ${quoted(typed)} does not tell whether the sale is on. Write it like 2027-01-31`,
    th: `วันที่ลดราคา ${quoted(typed)} ไม่ชัดเจน โปรดเขียนแบบ 2027-01-31`,
  }),
}

export const warningReasons = {
  sharedStock: {
    en: "Its stock is shared with the other variations, so it has no count of its own",
    th: "ใช้สต็อกร่วมกับตัวเลือกอื่น จึงไม่มีจำนวนของตัวเอง",
  },
  dashCount: {
    en: "A dash in the stock column is read as 0",
    th: "ขีด (-) ในช่องจำนวนถือเป็น 0",
  },
  soldOut: {
    en: "Marked as out of stock, so it starts at 0",
    th: "ระบุว่าสินค้าหมด จึงเริ่มที่ 0",
  },
  free: { en: "The price is 0", th: "ราคาเป็น 0" },
  withdrawn: {
    en: "It was deactivated here, and stays so. Activate it in Products to sell it again",
    th: "สินค้านี้ถูกปิดการขายไว้และจะยังปิดอยู่ หากต้องการขายอีกให้เปิดในหน้าสินค้า",
  },
  linked: {
    en: "Its name, SKU, price and picture come from your website, and stay as they are",
    th: "ชื่อ รหัส ราคา และรูปของสินค้านี้มาจากเว็บไซต์ของร้าน จึงไม่เปลี่ยนตามไฟล์",
  },
  follows: (row: number, name: string): Wording => ({
    en: `It has no name of its own, so it is a variant of ${quoted(name)} in row ${row}`,
    th: `ไม่มีชื่อสินค้า จึงถือเป็นตัวเลือกของ ${quoted(name)} ในแถว ${row}`,
  }),
  noReduction: (typed: string): Wording => ({
    en: `The sale price ${quoted(typed)} is not a lower price, so the regular one is used`,
    th: `ราคาลด ${quoted(typed)} ไม่ใช่ราคาที่ถูกกว่า จึงใช้ราคาปกติ`,
  }),
  noCount: (typed: string): Wording => ({
    en: `Stock ${quoted(typed)} is not a number, so the row has no count`,
    th: `จำนวนคงเหลือ ${quoted(typed)} ไม่ใช่ตัวเลข จึงถือว่าไม่ได้ระบุจำนวน`,
  }),
  bulkUnit: (typed: string, count: number): Wording => ({
    en: `Stock ${quoted(typed)} is read as ${count} to sell`,
    th: `จำนวนคงเหลือ ${quoted(typed)} นับเป็น ${count} หน่วยขาย`,
  }),
  severalSizes: (typed: string): Wording => ({
    en: `${quoted(typed)} comes in as one variant. Give each size its own row to count them apart`,
    th: `${quoted(typed)} จะเป็นตัวเลือกเดียว หากต้องการนับสต็อกแยกไซส์ โปรดแยกเป็นคนละแถว`,
  }),
  dateAsVariant: (typed: string): Wording => ({
    en: `The variant ${quoted(typed)} is a date. A spreadsheet may have made it from a size such as 3-4`,
    th: `ตัวเลือก ${quoted(typed)} เป็นวันที่ โปรแกรมตารางอาจแปลงมาจากไซส์ เช่น 3-4`,
  }),
  negativeCount: (typed: string): Wording => ({
    en: `Stock ${quoted(typed)} is negative, so it starts at 0`,
    th: `จำนวนคงเหลือ ${quoted(typed)} ติดลบ จึงเริ่มที่ 0`,
  }),
  badPicture: (typed: string): Wording => ({
    en: `The picture ${quoted(typed)} is not a web address, so it is left out`,
    th: `รูป ${quoted(typed)} ไม่ใช่ที่อยู่เว็บ จึงไม่นำเข้ารูป`,
  }),
  unknownStatus: (typed: string): Wording => ({
    en: `The status ${quoted(typed)} is neither active nor inactive, so it is ignored`,
    th: `สถานะ ${quoted(typed)} ไม่ใช่ทั้งเปิดขายและปิดขาย จึงไม่นำมาใช้`,
  }),
  saleEnds: (typed: string): Wording => ({
    en: `The sale price is used. Import again after the sale ends on ${typed}`,
    th: `ใช้ราคาลด โปรดนำเข้าอีกครั้งหลังหมดช่วงลดราคาวันที่ ${typed}`,
  }),
  sharedSku: (row: number): Wording => ({
    en: `The SKU is also on row ${row}. They come in as separate products`,
    th: `รหัสสินค้าซ้ำกับแถว ${row} จะนำเข้าเป็นสินค้าคนละรายการ`,
  }),
  otherSheet: (read: string, left: string): Wording => ({
    en: `Only the sheet ${quoted(read)} is read. Import ${quoted(left)} separately`,
    th: `อ่านเฉพาะชีต ${quoted(read)} โปรดนำเข้าชีต ${quoted(left)} แยกอีกครั้ง`,
  }),
}
