import { defineWords } from "./define"

export const importWords = defineWords({
  import: { en: "Import", th: "นำเข้า" },
  importTitle: { en: "Import products", th: "นำเข้าสินค้า" },
  accepted: { en: "Files you can import", th: "ไฟล์ที่นำเข้าได้" },
  exports: { en: "An export from where you sell", th: "ไฟล์สินค้าจากช่องทางขายอื่น" },
  exportsCaption: {
    en: "Shopee, Lazada, TikTok Shop, Shopify, WooCommerce or Loyverse, just as it came",
    th: "Shopee, Lazada, TikTok Shop, Shopify, WooCommerce หรือ Loyverse ใช้ไฟล์ที่ส่งออกมาได้เลย",
  },
  sheet: {
    en: "Your own sheet, CSV or .xlsx",
    th: "ตารางของร้านเอง (CSV หรือ .xlsx)",
  },
  sheetCaption: {
    en: "With your own column titles. Where one is unclear, you are asked",
    th: "ใช้หัวคอลัมน์แบบของร้านได้เลย หากไม่ชัดเจนจะถามก่อน",
  },
  countFile: {
    en: "A price list or a stock count",
    th: "รายการราคา หรือผลนับสต็อก",
  },
  countFileCaption: {
    en: "A SKU or name, and the new price or the count",
    th: "มีรหัสหรือชื่อสินค้า กับราคาใหม่หรือจำนวนที่นับได้",
  },
  importPromise: {
    en: "You see a preview first. Stock changes only if you say that the file is a count. Up to {{megabytes}} MB and {{rows}} rows.",
    th: "คุณจะได้ตรวจดูก่อนบันทึก สต็อกเดิมจะเปลี่ยนก็ต่อเมื่อระบุว่าไฟล์เป็นผลนับสต็อก รองรับไม่เกิน {{megabytes}} MB และ {{rows}} แถว",
  },
  chooseFile: { en: "Choose a file", th: "เลือกไฟล์" },
  chooseAnother: { en: "Choose another file", th: "เลือกไฟล์อื่น" },
  tooLarge: {
    en: "This file is over {{megabytes}} MB. Split it into smaller files",
    th: "ไฟล์ใหญ่เกิน {{megabytes}} MB โปรดแบ่งเป็นหลายไฟล์",
  },
  previewOnly: {
    en: "A preview: nothing has changed yet",
    th: "นี่คือตัวอย่างผลการนำเข้า ยังไม่ได้บันทึก",
  },
  nothingToImport: {
    en: "This file has nothing to add or update.",
    th: "ไฟล์นี้ไม่มีสินค้าให้เพิ่มหรืออัปเดต",
  },
  imported: { en: "Import complete", th: "นำเข้าเรียบร้อยแล้ว" },
  created: { en: "New", th: "เพิ่มใหม่" },
  updated: { en: "Updated", th: "อัปเดต" },
  unchanged: { en: "Unchanged", th: "เหมือนเดิม" },
  skipped: { en: "Skipped", th: "ข้าม" },
  warnings: { en: "Warnings", th: "คำเตือน" },
  columns: { en: "Columns", th: "คอลัมน์" },
  show: { en: "What to show", th: "เลือกสิ่งที่จะดู" },
  andMore: { en: "and {{more}} more", th: "และอีก {{more}} รายการ" },
  noCount: { en: "No count", th: "ไม่มีจำนวน" },
  inStock: { en: "{{stock}} in stock", th: "คงเหลือ {{stock}}" },
  emptyColumn: { en: "Empty", th: "ไม่มีข้อมูล" },
  whatIsColumn: { en: "What is in this column?", th: "คอลัมน์นี้คืออะไร" },
  field_name: { en: "Name", th: "ชื่อสินค้า" },
  field_variant: { en: "Variant", th: "ตัวเลือก" },
  field_sku: { en: "SKU", th: "รหัสสินค้า" },
  field_price: { en: "Price", th: "ราคา" },
  field_sale_price: { en: "Sale price", th: "ราคาลด" },
  field_stock: { en: "Stock", th: "สต็อก" },
  field_image: { en: "Picture", th: "รูปสินค้า" },
  field_active: { en: "Status", th: "สถานะ" },
  field_aliases: { en: "Other names", th: "ชื่อเรียกอื่น" },
  field_extra_stock: { en: "More stock, added on", th: "สต็อกที่นำมาบวกเพิ่ม" },
  field_variant_price: {
    en: "Price of this size or colour",
    th: "ราคาของไซซ์หรือสีนี้",
  },
  field_variant_stock: {
    en: "Stock of this size or colour",
    th: "สต็อกของไซซ์หรือสีนี้",
  },
  field_sale_starts: { en: "Sale starts", th: "วันเริ่มลดราคา" },
  field_sale_ends: { en: "Sale ends", th: "วันสิ้นสุดลดราคา" },
  field_none: { en: "Not read", th: "ไม่ใช้" },
  field_supporting: { en: "Read for you", th: "อ่านให้อัตโนมัติ" },
  noneOfThese: { en: "None of these", th: "ไม่ใช่คอลัมน์เหล่านี้" },
  addUp: { en: "Add them up", th: "รวมทุกคอลัมน์" },
  addUpCaption: {
    en: "For stock kept in several places",
    th: "สำหรับสต็อกที่เก็บไว้หลายที่",
  },
  eachVariant: { en: "Each is a variant", th: "แต่ละคอลัมน์คือหนึ่งตัวเลือก" },
  eachVariantCaption: {
    en: "For columns named after colours or sizes",
    th: "สำหรับคอลัมน์ที่แยกตามสีหรือไซซ์",
  },
  repeats: { en: "Repeated rows", th: "แถวที่ซ้ำ" },
  skipRepeats: {
    en: "Keep the first row of each",
    th: "ใช้เฉพาะแถวแรกของแต่ละสินค้า",
  },
  skipRepeatsCaption: {
    en: "The others are left out, and their counts are not added",
    th: "ข้ามแถวที่เหลือ โดยไม่นำจำนวนมารวม",
  },
  renames: { en: "Known codes with another name", th: "รหัสเดิมที่ชื่อไม่ตรง" },
  rename_true: {
    en: "The same: use the file's names",
    th: "สินค้าเดิม ใช้ชื่อตามไฟล์",
  },
  renameCaption_true: {
    en: "Renamed, keeping their stock",
    th: "เปลี่ยนชื่อ และคงสต็อกเดิมไว้",
  },
  rename_keep: { en: "The same: keep my names", th: "สินค้าเดิม ใช้ชื่อเดิม" },
  renameCaption_keep: {
    en: "Prices and the rest are updated",
    th: "อัปเดตเฉพาะราคาและข้อมูลอื่น",
  },
  rename_new: { en: "Different: add as new", th: "คนละสินค้า เพิ่มเป็นรายการใหม่" },
  renameCaption_new: {
    en: "Your products stay as they are",
    th: "สินค้าเดิมไม่เปลี่ยนแปลง",
  },
  rename_false: { en: "Leave these rows out", th: "ข้ามแถวเหล่านี้" },
  renameCaption_false: {
    en: "The rest of the file comes in",
    th: "นำเข้าเฉพาะแถวที่เหลือ",
  },
  worksheet: { en: "Sheet", th: "ชีต" },
  isCount: { en: "This file is a stock count", th: "ไฟล์นี้คือผลนับสต็อก" },
  isCountOn: {
    en: "Its counts replace yours. They include units that are reserved or waiting to ship",
    th: "ใช้จำนวนในไฟล์แทนจำนวนเดิม โดยถือว่านับรวมของที่ติดจองและรอส่งแล้ว",
  },
  isCountOff_one: {
    en: "{{count, number}} product has another count in it. Your stock stays as it is",
    th: "มี {{count, number}} รายการที่จำนวนไม่ตรงกับร้าน สต็อกเดิมจะไม่เปลี่ยน",
  },
  isCountOff_other: {
    en: "{{count, number}} products have other counts in it. Your stock stays as it is",
    th: "มี {{count, number}} รายการที่จำนวนไม่ตรงกับร้าน สต็อกเดิมจะไม่เปลี่ยน",
  },
  reading: { en: "Reading the file…", th: "กำลังอ่านไฟล์…" },
  row: { en: "Row {{row}}", th: "แถว {{row}}" },
  withoutStock_one: {
    en: "{{count, number}} new product has no count in the file. How many do you have?",
    th: "สินค้าใหม่ {{count, number}} รายการไม่มีจำนวนในไฟล์ ตอนนี้มีกี่ชิ้น",
  },
  withoutStock_other: {
    en: "{{count, number}} new products have no count in the file. How many of each do you have?",
    th: "สินค้าใหม่ {{count, number}} รายการไม่มีจำนวนในไฟล์ ให้เริ่มต้นรายการละกี่ชิ้น",
  },
  apply_one: {
    en: "Import {{count, number}} product",
    th: "นำเข้าสินค้า {{count, number}} รายการ",
  },
  apply_other: {
    en: "Import {{count, number}} products",
    th: "นำเข้าสินค้า {{count, number}} รายการ",
  },
  seeProducts: { en: "See products", th: "ดูสินค้า" },
})
