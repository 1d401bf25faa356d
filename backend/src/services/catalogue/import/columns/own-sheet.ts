// The titles that shops give the columns of their own sheets.
import type { Preset } from "./preset"

/** A title made of one of `words`, with nothing around it but `fillers`. */
function only(words: string, fillers: string): RegExp {
  return new RegExp(`^(?=.*(?:${words}))(?:${words}|${fillers}|#){1,7}$`)
}

const PRODUCT = "สินค้า|product|item"
const UNIT =
  "หน่วย|ชิ้น|ตัว|อัน|ใบ|คู่|ชุด|ขวด|ถุง|ซอง|กล่อง|กระปุก|units?|pieces?|pcs?|each"
const PRICE = "ราคา|prices?"
const OF_PRICE = `${PRODUCT}|${UNIT}|ต่อ|ละ|per|บาท|thb|baht|in|variant`
const SELLING =
  "ขาย|ปลีก|จริง|ตั้ง|จำหน่าย|สุทธิ|หน้าร้าน|ออนไลน์|ไลฟ์|live|selling|sell|sales|retail|online"
const STOCK = "ส[ตท]อ[กค]|stocks?|inventory|คงคลัง|คลัง"
const AMOUNT = "จำนวน|จน|ปริมาณ|quantity|qty|count"
const OF_STOCK = `${PRODUCT}|${UNIT}|${AMOUNT}|ยอด|ของ|ใน|ที่|มี|อยู่|ปัจจุบัน|ล่าสุด|รวม|in|current|level|total`
const COLOUR = "สี|เฉด|colou?r|shade"
const SIZE = "ไซ[สซดต]์?|ขนาด|size"
const LETTER_SIZE = "x*s|m|x*l|#xl|f|freesize"
const OPTION = "variant|variation|options?|ตัวเลือก|แบบ|รุ่น"
const TRAIT =
  "กลิ่น|ไส้|เนื้อผ้า|รสชาติ|รส|ลาย|สูตร|ทรง|เบอร์|ความจุ|ความยาว|ปริมาตร|ขนาดบรรจุ|scent|fragrance|flavou?r|pattern|style|model|capacity"
const SALE = "โปรโมชั่น|โปร|ลดราคา|พิเศษ|sale|promotion|promo|special"

// prettier-ignore
export const ownSheet: Preset = {
  source: "sheet",
  signs: [["name"], ["sku"], ["price", "variant"]],
  inherits: "above",
  titles: [
    ["order_number", /^(หมายเลข|เลขที่|รหัส)(คำสั่งซื้อ|ออเดอร์)$|^order(id|no|number)$|^lineitemname$/],
    ["variant_stock", new RegExp(`^(?!sizes$)(${SIZE}|${STOCK}|${AMOUNT}|คงเหลือ){0,3}(${LETTER_SIZE})$`), /^(ไซ[สซด]์|size|เบอร์)#$/],
    ["variant_price", new RegExp(`^(ราคา|price)(${SIZE})?(${LETTER_SIZE}|เล็ก|กลาง|ใหญ่|ร้อน|เย็น|ปั่น)$`)],
    ["sku",
      "SKU", "รหัสสินค้า", only("sku", `${PRODUCT}|รหัส|เลข|code|no|variant|seller`),
      "Product code", "Item code", "Stock code", /^(item|part|article|style)(no|number)$/, "Code",
      "รหัส", "โค้ด", "Product ID", "Item ID", "Barcode", "บาร์โค้ด", "รหัสบาร์โค้ด"],
    ["aliases",
      "Aliases", "Alias", "Other names", "Also known as", "Nickname", "ชื่อเรียก",
      "ชื่อเรียกอื่น", "ชื่อเรียกอื่นๆ", "ชื่ออื่น", "ชื่ออื่นๆ", "ชื่อเล่น", "ชื่อที่ลูกค้าเรียก"],
    ["name",
      "Product name", "ชื่อสินค้า", "Item name", "Name", "Product title", "Title",
      "ชื่อ", "รายการสินค้า", "Product", "สินค้า", "ชื่อรายการ", "รายการ", "Item",
      "Products", "Items", "ชื่อเมนู", "เมนู", "ชื่อรุ่น", "ชื่อหนังสือ", "ผลิตภัณฑ์"],
    // These say "Colour", beside the column that says "Red".
    ["other", /^ชื่อตัวเลือก(ที่)?#$|^(option|variation)(#name|name#)$/],
    // Their values are joined in this order.
    ["variant",
      only(OPTION, `${PRODUCT}|ชื่อ|value|ที่`), "Variant name", "Variation name",
      only(`${COLOUR}|${TRAIT}`, `${PRODUCT}|${OPTION}|${SIZE}|ชื่อ|name|และ|and`),
      only(SIZE, `${PRODUCT}|${OPTION}|เสื้อ|กางเกง|รองเท้า|s`)],
    ["image",
      only("รูปภาพ|รูป|ภาพ|images?|pictures?|photos?|img", `${PRODUCT}|ลิ้ง[กค]์?|url|link|src`)],
    ["active", "Active", "เปิดขาย", "Published", "Status", "สถานะ", "สถานะสินค้า", "สถานะการขาย"],
    ["currency", "Currency", "สกุลเงิน"],
    ["sale_starts", new RegExp(`^(?=.*(${SALE})).*(เริ่ม|start|from)`)],
    ["sale_ends", new RegExp(`^(?=.*(${SALE})).*(สิ้นสุด|หมด|ถึง|end|until)`)],
    ["cost", /cost|ทุน/],
    ["price", /^ราคา(ขาย)?รวม(vat|ภาษี|(ค่า)?ส่ง)/],
    ["list_price", /^ราคาก่อน(ลด|โปร)/],
    // Money that is never the price, and numbers that are never the stock.
    ["other",
      /wholesale|ราคา.*(?<!รวม|รวมค่า)ส่ง(?!ฟรี)|ขายส่ง|^ส่ง$|ตัวแทน|compare|กำไร|profit|margin/,
      /ราคา(ซื้อ|รับ)|(purchase|buy|buying|supplier)price|มูลค่า|value|เงิน|^ราคา(ขาย)?รวม$|totalprice/,
      /ขั้นต่ำ|ต่ำสุด|สูงสุด|จุดสั่ง|จำนวนต่อ|เตือน|^min|^max|minimum|reorder|lowstock|safety|ส่วนลด$|discount$/],
    ["sale_price",
      new RegExp(`^(?=.*(${PRICE})).*(?!salesprice|saleschannel)(${SALE}|ลด|เซล|discounted)`), "ลดเหลือ"],
    ["list_price", only("ราคา(ขาย)?(ปกติ|เต็ม|ป้าย|เดิม)|(regular|list|full|normal|original)price|msrp|rrp", OF_PRICE)],
    ["price", only(`${PRICE}|ปลีก|retail|(${UNIT})ละ`, `${OF_PRICE}|${SELLING}`),
      /^ราคา(ขาย)?(?!.*(โหล|ลัง))(ต่อ.{2,6}|.{2,6}ละ)$/],
    ["stock_left",
      only("คงเหลือ|เหลือ|นับได้|นับจริง|onhand|remaining|left|balance|available|counted", `${OF_STOCK}|${STOCK}|ยัง|จริง|สุทธิ|ณ|วันที่`)],
    ["stock_flow",
      /ขายแล้ว|ขายไป|ขายได้|ขายออก|(จำนวน|ยอด)(ที่)?ขาย|รับเข้า|รับมา|นำเข้า|ยกมา|เดือนก่อน|จ่ายออก|เบิก|ตั้งต้น|เริ่มต้น|จอง|^(เข้า|ออก|รับ|จ่าย|in|out)$/,
      /sold|received|opening|initial|reserved|incoming|onorder/],
    ["stock", only(`${STOCK}|${AMOUNT}|พร้อมส่ง|พร้อมขาย`, OF_STOCK), /^มี(อยู่|ของ)?$/],
    ["maybe_price", new RegExp(`${PRICE}|^ขาย$|^บาท$`)],
    ["maybe_stock", new RegExp(`${STOCK}|เหลือ|จำนวน|quantity|qty|onhand`)],
    ["other",
      /^(ลำดับ(ที่)?|ที่|no|id|#?)$|หมวด|ประเภท|category|แบรนด์|ยี่ห้อ|brand|หมายเหตุ|note|remark|วัน|date|^หน่วย|^unit$/,
      /gtin|^ean|^upc|isbn|ค่าส่ง|shipping|vat|tax|ภาษี|supplier|vendor|^รวม$|^total$|^amount$/,
      /ลูกค้า|ผู้|ชื่อร้าน|พัสดุ|customer|shopname|storename/],
    ["name", /^ชื่อ|^รายการ(?!ที่)|name$/, "Item description", "Description", "รายละเอียดสินค้า", "รายละเอียด"],
    ["variant", /^(ขนาด|รุ่น|กลิ่น|ลาย)/],
  ],
}
