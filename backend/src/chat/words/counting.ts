// Lists are split at white space. An underscore is a space within an entry.

/** Each unit's spellings, and what it is in the unit that measures are kept in. */
export const units = [
  { base: "ml", factor: 1, words: "ml มล มิล มิลลิลิตร ซีซี cc" },
  { base: "ml", factor: 1000, words: "ลิตร litre liter litres liters ltr" },
  { base: "g", factor: 1, words: "g gram grams gm กรัม ก แกรม" },
  { base: "g", factor: 100, words: "ขีด" },
  { base: "g", factor: 1000, words: "kg kgs kilo kilos กก กิโล กิโลกรัม โล" },
  { base: "mg", factor: 1, words: "mg มก" },
  { base: "oz", factor: 1, words: "oz ออนซ์ ออน" },
  { base: "lb", factor: 1, words: "lb lbs pound pounds ปอนด์ ปอน" },
  { base: "mm", factor: 1, words: "mm มม มิลลิเมตร" },
  { base: "cm", factor: 1, words: "cm ซม เซน เซ็น เซนติเมตร" },
  { base: "cm", factor: 100, words: "เมตร metre meter metres meters" },
  { base: "in", factor: 1, words: 'inch inches นิ้ว "' },
  { base: "ft", factor: 1, words: "ft feet foot ฟุต" },
  { base: "gb", factor: 1, words: "gb กิ๊ก" },
  { base: "w", factor: 1, words: "w watt watts วัตต์ วัต" },
  { base: "v", factor: 1, words: "volt โวลต์" },
  { base: "mah", factor: 1, words: "mah แอมป์" },
]

/** Units that are also sizes: "2 L" is two litres only where that is sold. */
export const doubtfulUnits = [
  { base: "ml", factor: 1000, words: "l" },
  { base: "cm", factor: 100, words: "m ม" },
  { base: "mm", factor: 1, words: "มิล" },
  { base: "v", factor: 1, words: "v" },
]

/** Goods that are measured in these can be made up of smaller packs. */
export const bulkUnits = "g ml"

/** What goods are counted in. The words of one line mean the same. */
export const classifiers = `
  ชิ้น pc pcs piece pieces ea unit units item items
  แพ็ค แพ็ก แพค แพก แพ๊ค pack packs pk packet packets
  คู่ pair pairs
  กล่อง box boxes
  ลัง carton cartons crate crates
  ขวด bottle bottles
  ชุด เซ็ต เซต เซ็ท เซท set sets
  ถุง bag bags
  หลอด tube tubes
  กระปุก ปุก กะปุก jar jars tub tubs
  ซอง sachet sachets pouch pouches
  แผ่น sheet sheets
  ม้วน roll rolls
  กระป๋อง ป๋อง cans tin tins
  เม็ด แคปซูล tablets capsules
  แก้ว cup cups
  กระถาง pot pots
  กระสอบ sack sacks
  ก้อน bar bars ball balls skein skeins
  ถาด tray trays
  ช่อ bouquet bouquets
  เล่ม copy copies`

export const otherClassifiers = `ตัว ใบ อัน ห่อ แท่ง ตลับ ผืน เส้น วง ต้น ลูก ผล หวี กำ มัด ดอก ถ้วย จาน
  ชาม ไม้ แผง เครื่อง เรือน ด้าม คัน หลัง ฟอง ถัง แกลลอน ตะกร้า โถ กิ่ง หัว ดวง บาน พวง ตู้
  รีม แถว เข่ง ไจ ขด กระบอก กระเช้า โหลแก้ว ก้าน หน่อ กอ ท่อน ข้าง ปี๊บ หลา โคม กรอบ ตับ
  loaf loaves stick sticks slice slices bunch bunches stem stems เถา`

/** A product with one of these in its name holds several of something. */
export const bundles = `ชุด เซ็ต เซต เซ็ท แพ็ค แพ็ก แพค ลัง ยกลัง โหล ยกโหล กระเช้า คอมโบ โปร กิฟต์ กิ๊ฟ
  ยกกล่อง set pack bundle combo kit duo trio carton gift`

/** A pair of these is one. A pair of anything else may be two. */
export const pairedGoods = `คู่ รองเท้า แตะ ผ้าใบ บูท ส้น ถุงเท้า ถุงมือ ถุงน่อง ปลอกแขน ต่างหู ตุ้มหู ตะเกียบ
  เลนส์ ขนตา นวม สนับ pair shoe sneaker sandal boot slipper sock glove earring lens`

/** Number words, besides the Thai tens and hundreds that are made from these. */
export const thaiDigits = "หนึ่ง สอง สาม สี่ ห้า หก เจ็ด แปด เก้า"
export const englishNumbers = `one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen
  twenty`
export const otherNumbers = {
  นึง: 1,
  นึ่ง: 1,
  เดียว: 1,
  ครึ่ง: 0.5,
  คึ่ง: 0.5,
  half: 0.5,
  "half a": 0.5,
  couple: 2,
  "a couple": 2,
  thirty: 30,
  forty: 40,
  fifty: 50,
}

/** Places in a list, from 0. The last is -1. */
export const ordinals = {
  แรก: 0,
  first: 0,
  "1st": 0,
  former: 0,
  second: 1,
  third: 2,
  หลัง: -1,
  ล่าง: -1,
  บน: 0,
  สุดท้าย: -1,
  latter: -1,
  "last one": -1,
}

/** Where a variant stands among its dearer and cheaper fellows, from 0 to 1. */
export const ranks = [
  {
    rank: 0,
    words: "เล็ก เล็กสุด จิ๋ว ถูกสุด small smaller smallest little cheaper cheapest",
  },
  { rank: 0.5, words: "กลาง medium middle" },
  { rank: 1, words: "ใหญ่ ใหญ่สุด จัมโบ้ big bigger biggest large larger largest" },
]

/** A live sale's code as it sounds: เอ12 is A12. */
export const letterNames = {
  เอ: "a",
  บี: "b",
  ซี: "c",
  ดี: "d",
  อี: "e",
  จี: "g",
  เค: "k",
  พี: "p",
}
