/** The titles that a field's column goes by. An earlier one is preferred. */
export type Titles = Record<string, readonly string[]>

/** Shopify's current header set, then the older one. */
export const shopifyTitles = {
  handle: ["URL handle", "Handle"],
  name: ["Title"],
  published: ["Published on online store", "Published"],
  status: ["Status"],
  sku: ["SKU", "Variant SKU"],
  option1: ["Option1 value"],
  option2: ["Option2 value"],
  option3: ["Option3 value"],
  price: ["Price", "Variant Price"],
  tracker: ["Inventory tracker", "Variant Inventory Tracker"],
  stock: ["Inventory quantity", "Variant Inventory Qty"],
  picture: ["Product image URL", "Image Src"],
  variantPicture: ["Variant image URL", "Variant Image"],
} as const satisfies Titles

export const WOO_ATTRIBUTES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const

const attributeTitles = Object.fromEntries(
  WOO_ATTRIBUTES.map((n) => [
    `attribute${n}`,
    [`Attribute ${n} value(s)`, `Attribute ${n} value`, `คุณลักษณะ ${n} ค่า`],
  ]),
) as Record<`attribute${(typeof WOO_ATTRIBUTES)[number]}`, string[]>

/** WooCommerce writes its header in the site's language, but not its types. */
export const wooTitles = {
  id: ["ID", "รหัส"],
  type: ["Type", "ชนิด", "ประเภท"],
  sku: ["SKU", "รหัสสินค้า"],
  name: ["Name", "ชื่อ"],
  published: ["Published", "เผยแพร่แล้ว", "เผยแพร่"],
  saleStarts: ["Date sale price starts", "วันเริ่มต้นลดราคา"],
  saleEnds: ["Date sale price ends", "วันสิ้นสุดการลดราคา"],
  inStock: ["In stock?", "มีสินค้า?"],
  stock: ["Stock", "คลังสินค้า", "สต็อก"],
  salePrice: ["Sale price", "ลดราคา", "ราคาลด", "ราคาขาย"],
  price: ["Regular price", "ราคาปกติ"],
  picture: ["Images", "ไฟล์รูปภาพ", "รูปภาพ"],
  parent: ["Parent", "หลัก"],
  ...attributeTitles,
} as const satisfies Titles

// prettier-ignore
export const sheetTitles = {
  sku: [
    "SKU", "รหัสสินค้า", "รหัส SKU", "เลข SKU", "SKU code", "Product SKU",
    "Variant SKU", "Seller SKU", "Product code", "Item code", "Stock code",
    "Item no", "Item number", "Code", "รหัส", "Product ID", "Barcode",
    "บาร์โค้ด",
  ],
  name: [
    "Product name", "ชื่อสินค้า", "Item name", "Name", "Product title", "Title",
    "ชื่อ", "รายการสินค้า", "Product", "สินค้า", "ชื่อรายการ", "รายการ", "Item",
    "Description", "รายละเอียดสินค้า", "รายละเอียด",
  ],
  variant: [
    "Variant", "Variant name", "Variation", "Variation name", "Option",
    "Options", "ตัวเลือก", "ตัวเลือกสินค้า", "ชื่อตัวเลือก", "แบบ", "สี/ไซส์",
    "สี/ขนาด", "รุ่น",
  ],
  colour: ["Colour", "Color", "สี"],
  size: ["Size", "ไซส์", "ไซซ์", "ขนาด"],
  price: [
    "Selling price", "ราคาขาย", "Retail price", "ราคาขายปลีก", "ราคาปลีก",
    "Price", "ราคา", "ราคาสินค้า", "Unit price", "Price per unit",
    "ราคาต่อหน่วย", "ราคา/หน่วย", "ราคาต่อชิ้น", "ราคา/ชิ้น", "Sales price",
    "Variant price", "Regular price", "ราคาปกติ",
  ],
  salePrice: [
    "Sale price", "Special price", "ราคาพิเศษ", "ราคาโปร", "ราคาโปรโมชั่น",
    "ราคาลด",
  ],
  stock: [
    "Stock on hand", "On hand", "คงเหลือ", "จำนวนคงเหลือ", "สินค้าคงเหลือ",
    "ยอดคงเหลือ", "สต็อกคงเหลือ", "Stock", "สต็อก", "สต๊อก", "สต็อค", "สต๊อค",
    "จำนวนสต็อก", "Stock quantity", "Stock qty", "Qty on hand",
    "Quantity on hand", "Quantity in stock", "Inventory", "Inventory quantity",
    "คงคลัง", "สินค้าคงคลัง", "คลัง", "Quantity", "Qty", "จำนวน", "จำนวนสินค้า",
    "In stock", "Available",
  ],
  picture: [
    "Image URL", "Picture URL", "Product image URL", "ลิงก์รูป", "ลิงก์รูปภาพ",
    "Image", "Images", "Picture", "Photo", "รูปภาพ", "รูปสินค้า", "รูป",
  ],
  active: ["Active", "เปิดขาย", "Published", "Status", "สถานะ"],
} as const satisfies Titles
