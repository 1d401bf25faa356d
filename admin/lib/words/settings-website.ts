import { defineWords } from "./define"

export const websiteWords = defineWords({
  website: { en: "Website", th: "เว็บไซต์" },
  linkTitle: {
    en: "Link your WooCommerce site",
    th: "เชื่อมต่อเว็บไซต์ WooCommerce",
  },
  getPlugin: { en: "Get the plugin.", th: "ดาวน์โหลดปลั๊กอิน" },
  download: { en: "Download", th: "ดาวน์โหลด" },
  copyPluginLink: { en: "Copy link", th: "คัดลอกลิงก์" },
  installPlugin: {
    en: "In WordPress, upload it under Plugins\u00A0›\u00A0Add New, and activate it.",
    th: "ใน WordPress อัปโหลดที่ ปลั๊กอิน › เพิ่มใหม่ แล้วเปิดใช้งาน",
  },
  enterAddress: {
    en: "Under WooCommerce › Chat Orders, enter this address and a new key.",
    th: "ที่ WooCommerce › Chat Orders กรอกที่อยู่นี้และคีย์ที่สร้างใหม่",
  },
  copyServerAddress: { en: "Copy the address", th: "คัดลอกที่อยู่" },
  copiedForSite: { en: "Copied", th: "คัดลอกแล้ว" },
  noPublicUrl: {
    en: "This server has no public address (PUBLIC_URL), so a site on the internet may not reach it.",
    th: "เซิร์ฟเวอร์นี้ยังไม่มีที่อยู่สาธารณะ (PUBLIC_URL) เว็บไซต์บนอินเทอร์เน็ตอาจติดต่อไม่ได้",
  },
  plugin: { en: "WooCommerce plugin", th: "ปลั๊กอิน WooCommerce" },
  linkedProducts_one: {
    en: "{{count, number}} product linked",
    th: "เชื่อมสินค้าแล้ว {{count, number}} รายการ",
  },
  linkedProducts_other: {
    en: "{{count, number}} products linked",
    th: "เชื่อมสินค้าแล้ว {{count, number}} รายการ",
  },
  lastCalled: { en: "Last called {{moment}}", th: "ติดต่อล่าสุด {{moment}}" },
  siteSilent: { en: "No call for over a day", th: "ไม่ได้ติดต่อมาเกินหนึ่งวัน" },
  siteSilentAdvice: {
    en: "The site has not called for over a day. Check that it is up, and that its plugin is active.",
    th: "เว็บไซต์ไม่ได้ติดต่อมาเกินหนึ่งวัน โปรดตรวจว่าเว็บไซต์ยังเปิดอยู่และปลั๊กอินยังทำงาน",
  },
  shortSales: { en: "Sold without stock", th: "ขายไปโดยสต็อกไม่พอ" },
  shortSalesAdvice: {
    en: "Refund these on the website, or add stock: an order that has yet to ship then takes it.",
    th: "โปรดคืนเงินที่เว็บไซต์ หรือเพิ่มสต็อก ออเดอร์ที่ยังไม่จัดส่งจะตัดสต็อกให้เอง",
  },
  siteOrder: {
    en: "Website order #{{number}}",
    th: "ออเดอร์เว็บไซต์ #{{number}}",
  },
  shortBy: {
    en: "{{name}}: {{qty, number}} short",
    th: "{{name}}: ขาด {{qty, number}} ชิ้น",
  },
  dismiss: { en: "Dismiss", th: "รับทราบ" },
  itemsToCheck: { en: "Products to check", th: "สินค้าที่ต้องตรวจสอบ" },
  showMoreItems: { en: "Show more", th: "แสดงเพิ่ม" },
  moreItemsLater: {
    en: "The rest are listed as you deal with these.",
    th: "รายการที่เหลือจะแสดงเมื่อจัดการรายการเหล่านี้แล้ว",
  },
  unmatched: { en: "Not matched", th: "ยังจับคู่ไม่ได้" },
  unmatchedEffect: {
    en: "These do not share stock until you say which products they are.",
    th: "รายการเหล่านี้ยังไม่ใช้สต็อกร่วมกัน จนกว่าจะเลือกว่าเป็นสินค้าใด",
  },
  matchItems: { en: "Match products", th: "จับคู่สินค้า" },
  matchEffect: {
    en: "Choose the product that each one is. It keeps its stock, and takes the website's name and price.",
    th: "สินค้าของเว็บไซต์แต่ละรายการคือสินค้าใดในแอป สินค้าที่เลือกจะใช้สต็อกเดิม และเปลี่ยนชื่อกับราคาตามเว็บไซต์",
  },
  chooseByCode: {
    en: "Choose all with the same SKU",
    th: "เลือกทุกรายการที่ SKU ตรงกัน",
  },
  addAsNew: { en: "Add as a new product", th: "เพิ่มเป็นสินค้าใหม่" },
  itemsMatched: { en: "Products linked", th: "เชื่อมสินค้าแล้ว" },
  unlink: { en: "Unlink", th: "ยกเลิกการเชื่อมต่อ" },
  unlinkQuestion: {
    en: "Unlink {{name}}?",
    th: "ยกเลิกการเชื่อมต่อ {{name}} หรือไม่",
  },
  unlinkWarning: {
    en: "The site goes back to counting its own stock, so a unit could be sold both there and in chat. Your products stay.",
    th: "เว็บไซต์จะกลับไปนับสต็อกเอง สินค้าชิ้นเดียวกันจึงอาจถูกขายทั้งบนเว็บและในแชต สินค้าในแอปยังอยู่ครบ",
  },
  unlinked: { en: "Website unlinked", th: "ยกเลิกการเชื่อมต่อแล้ว" },
  keys: { en: "Storefront keys", th: "คีย์สำหรับเว็บร้าน" },
  keysCaption: { en: "Share stock with your website", th: "ใช้สต็อกร่วมกับเว็บไซต์" },
  keysPurpose: {
    en: "With a key, your website reads these products and sells from the same stock. A key opens nothing else.",
    th: "เว็บไซต์ของร้านใช้คีย์เพื่ออ่านข้อมูลสินค้าและขายจากสต็อกเดียวกัน คีย์ใช้เข้าถึงข้อมูลอื่นไม่ได้",
  },
  noKeys: { en: "No keys yet", th: "ยังไม่มีคีย์" },
  newKey: { en: "New key", th: "สร้างคีย์ใหม่" },
  createKey: { en: "Create key", th: "สร้างคีย์" },
  keyNameHint: {
    en: "Where it will be used, such as your website's name",
    th: "ใช้ที่ไหน เช่น ชื่อเว็บไซต์ของร้าน",
  },
  unnamedKey: { en: "Unnamed key", th: "คีย์ไม่มีชื่อ" },
  keyShownOnce: {
    en: "Copy this key now. It will not be shown again.",
    th: "คัดลอกคีย์นี้เก็บไว้ตอนนี้ เพราะจะไม่แสดงอีก",
  },
  copyKey: { en: "Copy key", th: "คัดลอกคีย์" },
  keyCopied: { en: "Key copied", th: "คัดลอกคีย์แล้ว" },
  done: { en: "Done", th: "เสร็จสิ้น" },
  revoke: { en: "Revoke", th: "เพิกถอน" },
  revokeQuestion: { en: "Revoke {{name}}?", th: "เพิกถอน {{name}} หรือไม่" },
  revokeWarning: {
    en: "A website that uses this key stops selling at once. This cannot be undone.",
    th: "เว็บไซต์ที่ใช้คีย์นี้จะขายไม่ได้ทันที และนำคีย์กลับมาใช้อีกไม่ได้",
  },
  keyRevoked: { en: "Key revoked", th: "เพิกถอนคีย์แล้ว" },
})
