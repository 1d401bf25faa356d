// Why a whole file is turned away. Single rows have theirs in reasons.ts.
import { limits } from "@chat-orders/common/rules/limits"
import type { Wording } from "@chat-orders/common/words/language"
import { badField, Refusal } from "../../../lib/refusal"

function unreadable(wording: Wording): Refusal {
  return new Refusal(400, "unreadable", wording, { field: "file" })
}

function tooLarge(wording: Wording): Refusal {
  return new Refusal(413, "too_large", wording, { field: "file" })
}

export function wrongFormat(): Refusal {
  return unreadable({
    en: "This file cannot be read. Save it as CSV UTF-8 or .xlsx, without a password, and try again",
    th: "อ่านไฟล์นี้ไม่ได้ โปรดบันทึกเป็น CSV UTF-8 หรือ .xlsx โดยไม่ตั้งรหัสผ่าน แล้วลองอีกครั้ง",
  })
}

export function noHeader(): Refusal {
  return unreadable({
    en: "No row names the columns. Add a header with at least Name and Price (ชื่อสินค้า and ราคา), and save as CSV UTF-8 or .xlsx",
    th: "ไม่พบแถวหัวตาราง โปรดใส่หัวคอลัมน์อย่างน้อย ชื่อสินค้า และ ราคา แล้วบันทึกเป็น CSV UTF-8 หรือ .xlsx",
  })
}

export function noRows(headerRow: number): Refusal {
  return unreadable({
    en: `There are no products below the header in row ${headerRow}`,
    th: `ไม่มีสินค้าใต้หัวตารางในแถว ${headerRow}`,
  })
}

export function secondTable(row: number): Refusal {
  return unreadable({
    en: `Row ${row} starts another table, with other columns. Move it to a sheet or file of its own`,
    th: `แถว ${row} เป็นหัวของอีกตารางที่คอลัมน์ไม่เหมือนกัน โปรดย้ายไปไว้อีกชีตหรืออีกไฟล์`,
  })
}

export function tableBeside(letter: string): Refusal {
  return unreadable({
    en: `Column ${letter} belongs to a second table. Move its rows below the first table, or to a sheet of their own`,
    th: `คอลัมน์ ${letter} เป็นอีกตารางหนึ่ง โปรดย้ายไปต่อท้ายตารางแรก หรือไปไว้อีกชีต`,
  })
}

export function listsOrders(title: string): Refusal {
  return unreadable({
    en: `This file lists orders: it has the column "${title}". Export your products instead`,
    th: `ไฟล์นี้เป็นรายการออเดอร์ (มีคอลัมน์ "${title}") โปรดส่งออกรายการสินค้าแทน`,
  })
}

export function noSuchSheet(name: string): Refusal {
  return badField("sheet", {
    en: `This workbook has no table in a sheet named "${name}"`,
    th: `ไม่พบตารางในชีตชื่อ "${name}"`,
  })
}

export function noSuchColumn(title: string): Refusal {
  return badField("columns", {
    en: `This file has no column "${title}"`,
    th: `ไฟล์นี้ไม่มีคอลัมน์ "${title}"`,
  })
}

export function rivalColumns(a: string, b: string): Refusal {
  return badField("columns", {
    en: `The columns "${a}" and "${b}" cannot mean the same. Choose one`,
    th: `คอลัมน์ "${a}" และ "${b}" มีความหมายซ้ำกัน โปรดเลือกเพียงคอลัมน์เดียว`,
  })
}

export function otherCurrency(
  row: number,
  title: string,
  currency: string,
): Refusal {
  return unreadable({
    en: `Row ${row}: the column "${title}" is not in the shop's currency, ${currency}`,
    th: `แถว ${row}: คอลัมน์ "${title}" ไม่ใช่สกุลเงินของร้าน (${currency})`,
  })
}

export function strayQuote(row: number): Refusal {
  return unreadable({
    en: `Row ${row}: a quotation mark (") is not closed at the end of its cell. Remove it, or save the file again from a spreadsheet`,
    th: `แถว ${row}: เครื่องหมายคำพูด (") ไม่ได้ปิดที่ท้ายช่อง โปรดลบออก หรือบันทึกไฟล์ใหม่จากโปรแกรมตาราง`,
  })
}

export function rowTooLong(row: number): Refusal {
  return unreadable({
    en: `Row ${row} does not end. Look there for a quotation mark (") that is not closed`,
    th: `แถว ${row} ยาวผิดปกติ โปรดตรวจว่ามีเครื่องหมายคำพูด (") ที่ไม่ได้ปิดหรือไม่`,
  })
}

export function tooManyRows(): Refusal {
  const most = limits.importRows.toLocaleString("en")
  return tooLarge({
    en: `This file has more than ${most} rows. Split it into smaller files`,
    th: `ไฟล์นี้มีเกิน ${most} แถว โปรดแบ่งเป็นหลายไฟล์`,
  })
}

export function tooManyCells(): Refusal {
  return tooLarge({
    en: "This file has too many cells. Remove the columns that are not needed",
    th: "ไฟล์นี้มีช่องมากเกินไป โปรดลบคอลัมน์ที่ไม่ใช้",
  })
}

export function workbookTooLarge(): Refusal {
  return tooLarge({
    en: "This workbook is too large once unpacked. Copy only the products to a new workbook, or save them as CSV UTF-8",
    th: "ไฟล์นี้ใหญ่เกินไปเมื่อเปิดออก โปรดคัดลอกเฉพาะรายการสินค้าไปยังไฟล์ใหม่ หรือบันทึกเป็น CSV UTF-8",
  })
}
