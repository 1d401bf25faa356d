import { BANGKOK } from "@chat-orders/common/rules/address"

type Aliases = Readonly<Record<string, string>>

/** What people write in place of the official name, separated by commas. */
export const PROVINCE_ALIASES: Aliases = {
  [BANGKOK]:
    "กรุงเทพ,กทม,ก.ท.ม,กท,Bangkok Metropolis,BKK,Krung Thep,Krung Thep Maha Nakhon",
  กาญจนบุรี: "กาญ,กาญจน์,กาญจ",
  กำแพงเพชร: "กำแพง",
  ขอนแก่น: "ขก",
  จันทบุรี: "จันท์",
  ฉะเชิงเทรา: "แปดริ้ว",
  ชลบุรี: "ชล",
  นครราชสีมา: "โคราช,ราชสีมา,Korat",
  นครศรีธรรมราช: "นครศรี,Nakhon Si",
  นนทบุรี: "นนท์,นนท",
  นราธิวาส: "นรา",
  ปทุมธานี: "ปทุม",
  ประจวบคีรีขันธ์: "ประจวบ,Prachuap",
  ปราจีนบุรี: "ปราจีน",
  พระนครศรีอยุธยา: "อยุธยา,Ayutthaya,Ayudhya",
  พิษณุโลก: "พิดโลก,พิโลก",
  มหาสารคาม: "สารคาม",
  สกลนคร: "สกล",
  สมุทรปราการ: "ปราการ,สป",
  สุพรรณบุรี: "สุพรรณ",
  สุราษฎร์ธานี: "สุราษฎร์,สุราษ,Surat",
  หนองบัวลำภู: "หนองบัวลำพู",
  อุดรธานี: "อุดร,Udon",
  อุทัยธานี: "อุทัย",
  อุบลราชธานี: "อุบล,Ubon",
  เชียงราย: "ชร",
  เชียงใหม่: "ชม",
}

export const DISTRICT_ALIASES: Aliases = {
  จตุจักร: "Jatujak",
  ป้อมปราบศัตรูพ่าย: "ป้อมปราบ,Pom Prap",
  พระนครศรีอยุธยา: "อยุธยา,Ayutthaya",
  วารินชำราบ: "วาริน",
  "สุไหงโก-ลก": "โกลก",
  เกาะพะงัน: "พะงัน,Phangan",
  เกาะลันตา: "ลันตา,Lanta",
  เกาะสมุย: "สมุย,Samui",
}

export const SUBDISTRICT_ALIASES: Aliases = {
  ถนนนครไชยศรี: "นครไชยศรี,Nakhon Chai Si",
  ถนนเพชรบุรี: "เพชรบุรี",
  พระบรมมหาราชวัง: "Phra Borom Maha Ratchawang",
  วัดท่าพระ: "ท่าพระ,Tha Phra",
  วัดพระยาไกร: "พระยาไกร",
  วัดราชบพิธ: "ราชบพิธ",
  วัดเทพศิรินทร์: "เทพศิรินทร์",
  วัดโสมนัส: "โสมนัส",
  สุริยวงศ์: "สุรวงศ์,Surawong",
  คลองหนึ่ง: "คลอง1",
  คลองสอง: "คลอง2",
  คลองสาม: "คลอง3",
  คลองสี่: "คลอง4",
  คลองห้า: "คลอง5",
  คลองหก: "คลอง6",
  คลองเจ็ด: "คลอง7",
}

/** Every province's capital district goes by these. */
export const CAPITAL_ALIASES = ["เมือง", "Mueang", "Maung"]
