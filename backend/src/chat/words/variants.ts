// On each line, the words mean the same. An underscore is a space in an entry.

export const colours = `
  black ดำ blk แบล็ค
  white ขาว wht ไวท์
  red แดง เรด
  น้ำเงิน blue บลู
  ฟ้า blue sky_blue light_blue
  navy กรมท่า กรม เนวี่ navy_blue dark_blue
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
  mint มิ้นท์ มินต์ มิ้น
  indigo คราม
  olive ขี้ม้า โอลีฟ
  โรสโกลด์ พิงค์โกลด์ rose_gold pink_gold`

export const sizes = `
  xs
  s เอส small เล็ก
  m เอ็ม medium กลาง
  l แอล large big ใหญ่
  xl เอ็กซ์แอล เอ็กแอล extra_large
  xxl 2xl
  xxxl 3xl
  4xl
  5xl
  freesize ฟรีไซส์ ฟรีไซซ์ free_size one_size`

/** Words that make another model of the one before them: iPhone 13 mini. */
export const editions = `
  pro โปร
  max แม็กซ์ แมกซ์ แม็ก แม็ค
  pro_max promax โปรแม็กซ์ โปรแม็ก โปรแมก pm
  plus พลัส
  mini มินิ
  ultra อัลตร้า
  air แอร์
  lite
  fe
  se`
