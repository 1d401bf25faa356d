import { words } from "../text/spans"
import type { Level } from "../gazetteer/gazetteer"

export const LEVEL_PREFIXES: Record<Level, string[]> = {
  subdistrict: words(`
    แขวง/เขต ตำบล/อำเภอ ต./อ. ตำบล/แขวง แขวง/ตำบล ต./แขวง แขวง/ต. ตำบล แขวง ตําบล ตำบน ตําบน แขวน ต. ข.
    tambon tambol tumbon tumbol thambon khwaeng kwaeng khwang kwang
    sub_district t.`),
  district: words(`
    อำเภอ/เขต เขต/อำเภอ อ./เขต เขต/อ. กิ่งอำเภอ กิ่ง_อ. อำเภอ อำเถอ อำเพอ เขต อ.
    amphoe amphur amphure ampher amphor ampur umphur aumphur khet district a.`),
  province: words("จังหวัด จังหวัง จว. จ. chang_wat province"),
}

/** The abbreviations as they are often typed, without their dot. */
export const LEVEL_LETTERS: Readonly<Record<string, Level>> = {
  ต: "subdistrict",
  อ: "district",
  จ: "province",
}

export const LEVEL_SUFFIXES: Record<Level, string[]> = {
  subdistrict: words("sub_district sub_dist"),
  district: words("district dist"),
  province: words("province city"),
}

export const POSTCODE_LABELS = words(`
  รหัสไปรษณีย์ รหัสไปรษณี รหัสไปรสณีย์ รหัส_ปณ. รหัส_ปณ เลขไปรษณีย์ ไปรษณีย์ ปณ.
  post_code postal_code zip_code zip`)

export const COUNTRY_NAMES = words("ประเทศไทย ไทย thailand th")

/** A place name right after one of these names a road or a building. */
export const NAMING_WORDS = words(`
  ถนน ถ. ซอย ซ. ตรอก หมู่บ้าน มบ. คอนโด อาคาร สาขา โรงเรียน โรงพยาบาล รพ. ร.พ. รร.
  มหาวิทยาลัย นิคมอุตสาหกรรม สถานี เซ็นทรัล โลตัส บิ๊กซี เทศบาล อบต. นางสาว น.ส. ชื่อ
  soi thanon wat central`)

/** The same, but only as whole words: each also ends a place name. */
export const SHORT_NAMING_WORDS = words("ถ ซ ณ ตึก แยก วัด ร้าน คุณ นาย นาง")

export const NAMED_WORDS = words(`
  road rd street soi alley lane building bldg tower condo condominium village
  hotel resort branch industrial hospital university`)

/** After one of these, a province alone says where the customer is. */
export const WHEREABOUTS = words(`
  อยู่ อยู่ที่ อยู่แถว ส่ง ส่งไป ส่งที่ ส่งมา ส่งไปที่ live_in i'm_in am_in ship_to
  send_to deliver_to shipping_to delivery_to`)

/** Names and short forms of provinces that are also everyday words. */
export const EVERYDAY_NAMES = words(`
  เลย ตาก แพร่ น่าน กำแพง ปราการ นรา สกล อุทัย อุบล อุดร ปทุม
  สุพรรณ นนท์ นนท กาญ กาญจน์ nan tak surat`)

/** A five-digit number beside one of these is an amount or a reference. */
export const AMOUNT_LABELS = words(`
  ยอด ยอดรวม ยอดโอน รวม ราคา โอน โอนแล้ว จ่าย ทั้งหมด ออเดอร์ เลขที่ ห้อง ฿ # =
  total price order no. thb`)
export const CURRENCY_WORDS = words("บาท บ. ฿ .- baht thb")
