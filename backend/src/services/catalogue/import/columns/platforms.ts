// A digit in a title stands for any number, and a note in brackets is ignored.
import type { Preset } from "./preset"

/** The current header set, the older one, and the inventory export. */
// prettier-ignore
const shopify: Preset = {
  source: "shopify",
  signs: [["family", "price"], ["family", "variant"]],
  inherits: "family",
  titles: [
    ["family", "URL handle", "Handle"],
    ["name", "Title"],
    ["active", "Published on online store", "Published", "Status"],
    ["sku", "SKU", "Variant SKU"],
    ["variant", "Option1 value"],
    ["price", "Price", "Variant Price"],
    ["tracked", "Inventory tracker", "Variant Inventory Tracker"],
    ["stock_left", "On hand"],
    ["stock", "Inventory quantity", "Variant Inventory Qty", "Available"],
    ["variant_image", "Variant image URL", "Variant Image"],
    ["image", "Product image URL", "Image Src"],
  ],
}

/** The header is in the site's language, but the types are not. */
// prettier-ignore
const woocommerce: Preset = {
  source: "woocommerce",
  signs: [["type"], ["in_stock", "active", "price"], ["parent", "sale_starts"]],
  inherits: "parent",
  values: [
    ["type", /^(simple|variable|variation|grouped|external)(, ?(downloadable|virtual))*$/i],
    ["parent", /^id:\d+$/],
  ],
  titles: [
    ["family", "ID", "รหัส"],
    ["sku", "SKU", "รหัสสินค้า", /sku$/],
    ["name", "Name", "ชื่อ"],
    ["active", "Published", "เผยแพร่แล้ว", "เผยแพร่"],
    ["sale_starts", "Date sale price starts", "วันเริ่มต้นลดราคา"],
    ["sale_ends", "Date sale price ends", "วันสิ้นสุดการลดราคา"],
    ["in_stock", "In stock?", "มีสินค้าในคลังสินค้า?", "มีสินค้า?"],
    ["stock", "Stock", "คลังสินค้า", "สต็อก"],
    ["sale_price", "Sale price", "ราคาที่ลด", "ลดราคา", "ราคาลด", "ราคาขาย"],
    ["price", "Regular price", "ราคาปกติ"],
    ["image", "Images", "ไฟล์รูปภาพ", "รูปภาพ"],
    ["parent", "Parent", "หลัก"],
    ["variant", "Attribute 1 value", "ค่าคุณสมบัติ 1", "คุณลักษณะ 1 ค่า"],
  ],
}

/** A row of keys, the same in every country, stands above the row of labels. */
// prettier-ignore
const shopee: Preset = {
  source: "shopee",
  signs: [["family", "family_sku", "other"]],
  inherits: "family",
  instructions: true,
  joinedOptions: true,
  titles: [
    ["family", "et_title_product_id", "รหัสสินค้า", "Product ID"],
    ["other", "et_title_variation_id", "รหัสตัวเลือกสินค้า", "Variation ID"],
    ["name", "et_title_product_name", "ชื่อสินค้า", "Product Name"],
    ["variant", "et_title_variation_name", "ชื่อตัวเลือกสินค้า", "Variation Name"],
    ["family_sku", "et_title_parent_sku", "Parent SKU"],
    ["sku", "et_title_variation_sku", "เลข SKU", "SKU"],
    ["price", "et_title_variation_price", "ราคา", "Price"],
    ["stock", /^(ettitlevariationstock|คลัง|(seller)?stock)/],
  ],
}

/** The template for adding products. Its rows have no ids yet. */
// prettier-ignore
const shopeeUpload: Preset = {
  source: "shopee",
  signs: [["name", "family_sku", "other"]],
  inherits: "above",
  instructions: true,
  titles: [
    ["other", /^ettitlevariationintegrationno/, "เลขอ้างอิงตัวเลือกสินค้า", "Variation Integration No."],
    ["name", /^psproductname/, "ชื่อสินค้า", "Product Name"],
    ["variant", /^(ettitle)?optionforvariation#$/, "ตัวเลือก 1"],
    ["family_sku", /^psskuparentshort/, "Parent SKU"],
    ["sku", /^psskushort/, "เลข SKU", "SKU"],
    ["price", /^psprice/, "ราคา", "Price"],
    ["stock", /^psstock/, "คลังสินค้า", "Stock"],
    ["image", /^ettitleimagepervariation/, "ภาพตัวเลือก", "Image per Variation", /^psitemcoverimage/, "ภาพปก", "Cover image"],
  ],
}

// prettier-ignore
const lazada: Preset = {
  source: "lazada",
  signs: [["family", "sku", "other"]],
  inherits: "family",
  instructions: true,
  joinedOptions: true,
  stockByWarehouse: true,
  titles: [
    ["family", "Product ID", "รหัสสินค้า"],
    ["other", "catId", "sku.skuId", "Shop SKU", "ร้าน sku", /key$/],
    ["name", "Product Name", "ชื่อสินค้า"],
    ["variant", "Variations Combo"],
    ["sku", "SellerSKU"],
    ["currency", "currencyCode"],
    ["active", "status", "สถานะ"],
    ["price", "Price", "ราคา"],
    ["sale_price", "SpecialPrice", "ราคาพิเศษ"],
    ["sale_starts", "SpecialPrice Start"],
    ["sale_ends", "SpecialPrice End"],
    ["stock", "Quantity", "จำนวน"],
    ["variant_image", "Images1"],
    ["image", "Product Images1"],
  ],
}

/** Keys above labels, like Shopee's. */
// prettier-ignore
const tiktok: Preset = {
  source: "tiktok",
  signs: [["family", "variant", "other"]],
  inherits: "family",
  instructions: true,
  joinedOptions: true,
  titles: [
    ["family", "product_id", "รหัสสินค้า"],
    ["other", "sku_id"],
    ["name", "product_name", "ชื่อสินค้า"],
    ["variant", "variation_value", "ตัวเลือกของตัวแปร", "Variation Option"],
    ["sku", "seller_sku", "SKU ของผู้ขาย"],
    ["active", "product_status", "สถานะสินค้า"],
    ["price", "price", "ราคาขายปลีก", "Retail Price"],
    ["stock", /^((warehouse)?quantity|ปริมาณ$|ปริมาณใน)/],
    ["image", "main_image"],
  ],
}

// prettier-ignore
const tiktokUpload: Preset = {
  source: "tiktok",
  signs: [["name", "price", "other"]],
  inherits: "above",
  instructions: true,
  titles: [
    ["other", "property_name_1", "ชื่อตัวเลือกสินค้าหลัก", "Primary variation name"],
    ["variant", "property_value_1", /^ค่าตัวเลือกสินค้า|^(primary|secondary)variationvalue/],
    ...tiktok.titles.filter(([meaning]) => meaning !== "family" && meaning !== "other"),
  ],
}

/** Price, stock and availability come once for each store, named in brackets. */
// prettier-ignore
const loyverse: Preset = {
  source: "loyverse",
  signs: [["family", "name", "tracked"], ["family", "name", "stock"]],
  inherits: "family",
  countDecimals: true,
  titles: [
    ["family", "Handle"],
    ["name", "Name"],
    ["sku", "SKU"],
    ["variant", "Option 1 value"],
    ["tracked", "Track stock"],
    ["active", "Available for sale"],
    ["price", "Price"],
    ["list_price", "Default price"],
    ["stock", "In stock"],
  ],
}

export const platforms = [
  shopify,
  woocommerce,
  shopee,
  shopeeUpload,
  lazada,
  tiktok,
  tiktokUpload,
  loyverse,
]
