/**
 * Words that mean the same in a message and in a catalogue. On each line the
 * first entry stands for the rest. An underscore is a space within an entry,
 * and a first entry of several words stands for each of them in turn.
 */
export const colours = `
  black ดำ blk แบล็ค
  white ขาว wht ไวท์
  red แดง เรด
  blue น้ำเงิน บลู
  skyblue ฟ้า sky_blue light_blue
  navy กรมท่า กรม เนวี่ navy_blue
  green เขียว กรีน
  yellow เหลือง
  orange ส้ม ออเรนจ์
  pink ชมพู พิงค์ พิ้งค์ พิ้ง
  purple ม่วง violet
  brown น้ำตาล บราวน์
  grey gray เทา เกรย์
  cream ครีม
  beige เบจ
  khaki กากี
  gold ทอง โกลด์
  silver เงิน ซิลเวอร์
  clear ใส transparent เคลียร์
  peach พีช
  rose โรส กุหลาบ
  nude นู้ด
  coral คอรัล
  mint มิ้นท์ มินต์ มิ้น`

export const sizes = `
  xs
  s เอส small เล็ก
  m เอ็ม medium กลาง
  l แอล large ใหญ่
  xl เอ็กซ์แอล เอ็กแอล extra_large
  xxl 2xl
  xxxl 3xl
  4xl
  5xl
  freesize ฟรีไซส์ ฟรีไซซ์ free_size one_size`

/** Words that make another model of the one before them: iPhone 13 mini. */
export const editions = "โปร แม็กซ์ พลัส มินิ อัลตร้า air lite fe se"

/** Each unit's spellings, and what it is in the unit that measures are kept in. */
export const units = [
  { base: "ml", factor: 1, words: "ml มล มิล มิลลิลิตร ซีซี" },
  { base: "ml", factor: 1000, words: "ลิตร litre liter litres liters" },
  { base: "g", factor: 1, words: "g gram grams กรัม" },
  { base: "g", factor: 100, words: "ขีด" },
  { base: "g", factor: 1000, words: "kg kilo kilos กก กิโล กิโลกรัม โล" },
  { base: "mg", factor: 1, words: "mg มก" },
  { base: "oz", factor: 1, words: "oz ออนซ์" },
  { base: "lb", factor: 1, words: "lb lbs pound pounds ปอนด์" },
  { base: "mm", factor: 1, words: "mm มม" },
  { base: "cm", factor: 1, words: "cm ซม เซน เซนติเมตร" },
  { base: "cm", factor: 100, words: "เมตร metre meter metres meters" },
  { base: "in", factor: 1, words: 'inch inches นิ้ว "' },
  { base: "ft", factor: 1, words: "ft feet ฟุต" },
  { base: "gb", factor: 1, words: "gb กิ๊ก" },
  { base: "w", factor: 1, words: "w watt วัตต์" },
  { base: "mah", factor: 1, words: "mah" },
]

/** Units that are also sizes: "2 L" is two litres only where that is sold. */
export const doubtfulUnits = [
  { base: "ml", factor: 1000, words: "l" },
  { base: "cm", factor: 100, words: "m" },
]

export const synonyms = `
  เสื้อ shirt
  เสื้อ_ยืด tee tshirt t_shirt t_shirts
  เชิ้ต เชิ๊ต
  กางเกง กกง pants trousers
  กางเกง_ขา_สั้น shorts
  ยีนส์ ยีน jeans
  กระโปรง skirt
  เดรส dress
  ฮู้ด ฮู้ดดี้ hoodie
  แจ็คเก็ต แจ็กเก็ต jacket
  โปโล polo
  ครอป crop
  โอเวอร์ไซส์ โอเวอร์ไซซ์ oversize oversized
  เลกกิ้ง leggings
  ถุงเท้า sock
  รองเท้า shoe
  รองเท้า_ผ้าใบ sneaker
  หมวก hat
  แก๊ป แคป cap
  กระเป๋า bag
  กระเป๋า_ผ้า tote tote_bag
  เป้ backpack
  แคนวาส canvas
  ลินิน linen
  คอตตอน cotton
  กระเป๋า_สตางค์ กระเป๋าตังค์ กระเป๋าเงิน wallet
  เข็มขัด belt
  สร้อย_คอ necklace
  แหวน ring
  ต่างหู ตุ้มหู earring
  เซรั่ม ซีรั่ม serum
  วิตามิน วิต vitamin vit
  c ซี
  ไฮยา ไฮยาลูรอน hya hyaluron hyaluronic
  ไนท์ night
  ลิป ลิปสติก lip lipstick
  ทินท์ ทิ้นท์ ทินต์ ติ้นท์ tint
  บาล์ม balm
  กลอส gloss
  แมท แมตต์ แมทท์ matte
  กันแดด sunscreen sunblock sun_screen ซันสกรีน
  โทนเนอร์ toner
  โลชั่น lotion
  โฟม foam
  เจล gel
  ออยล์ oil
  มาส์ก มาสก์ มาร์ค มาส์ค แมสก์ mask
  คลีนซิ่ง cleansing
  คลีนเซอร์ cleanser
  มอยส์เจอไรเซอร์ มอยเจอร์ไรเซอร์ มอยส์เจอร์ moisturizer moisturiser
  สครับ scrub
  สเปรย์ spray
  บลัช บลัชออน blush
  คุชชั่น cushion
  รองพื้น foundation
  มาสคาร่า mascara
  คิ้ว เขียนคิ้ว eyebrow brow
  ดินสอ pencil
  อายไลเนอร์ eyeliner
  คอลลาเจน collagen
  แชมพู ยาสระผม shampoo
  สบู่ soap
  น้ำหอม perfume
  เทียน เทียนหอม candle
  ลาเวนเดอร์ lavender
  เคส case
  ฟิล์ม film
  ไอโฟน iphone ip
  ไอแพด ipad
  ซัมซุง samsung
  โปร pro
  แม็กซ์ แมกซ์ แม็ก max
  โปร_แม็กซ์ promax
  พลัส plus
  มินิ mini
  อัลตร้า ultra
  ซิลิโคน silicone
  หูฟัง earphone earbuds headphone
  พาวเวอร์แบงค์ พาวเวอร์แบงก์ เพาเวอร์แบงค์ แบตสำรอง powerbank power_bank
  กาแฟ coffee
  ชา tea
  ลาเต้ latte
  มัทฉะ มัจฉะ matcha
  โกโก้ cocoa
  ช็อกโกแลต ช็อคโกแลต ชอคโกแลต ช็อก ช็อค chocolate choc choco
  วานิลลา วนิลา vanilla
  สตรอว์เบอร์รี สตรอเบอร์รี่ สตรอเบอรี่ สตอเบอรี่ strawberry
  เค้ก cake
  คุกกี้ cookie
  บราวนี่ brownie
  ครัวซองต์ ครัวซอง croissant
  ชีส cheese
  โยเกิร์ต yogurt yoghurt
  บลูเบอร์รี่ บลูเบอรี่ blueberry
  เชอร์รี่ เชอรี่ cherry
  อัลมอนด์ almond
  คาราเมล caramel
  มะนาว เลมอน lemon
  เนย butter
  น้ำผึ้ง honey
  มะม่วง mango
  ทุเรียน durian
  มะพร้าว coconut
  ออริจินัล ดั้งเดิม original
  สุนัข หมา dog
  แมว cat
  สติกเกอร์ สติ๊กเกอร์ sticker
  สมุด notebook
  เทป tape
  เวย์ whey
  โปรตีน protein
  โยคะ yoga
  เสื่อ mat
  ร่ม umbrella
  หมอน pillow
  ปากกา pen
  พวงกุญแจ keychain keyring`
