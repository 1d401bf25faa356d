import { Catalogue } from "./catalogue/catalogue"
import { readChat } from "./read-chat"

const CHAT = `10:12 Ploy เสื้อยืดสีดำยังมีไหมคะ ส่งแฟลชกี่วัน
10:15 Shop มีค่ะ M L ตัวละ 290 รับไซส์ไหนดีคะ
10:16 Ploy เอา M 2 ตัวค่ะ and one shirt in L please
10:17 Ploy เปลี่ยนเป็น 3 ตัว ไม่เอากะโปงแล้ว
10:18 Shop เสื้อยืดดำ M 3 ตัว รวม 910 บาท ขอที่อยู่ด้วยค่ะ
10:19 Ploy พลอย ศรีวงศ์ 88/14 ซ.พหลโยธิน 24 แขวงจอมพน เขตจตุจักร กทม 10900 โทร 0800021345
10:20 Ploy Sorry, send to Ben Price, 31/9 Soi 49, Watthana, Bangkok 10110 ben@example.com`

/** Reads a made-up chat, which builds the gazetteer and compiles the patterns. */
export async function rehearse(): Promise<void> {
  const shirts = ["M", "L"].map((size) => ({
    id: size,
    sku: `TEE-${size}`,
    name: "เสื้อยืด",
    variant: `ดำ ${size}`,
    price_minor: 29_000,
  }))
  const shop = {
    country: "TH" as const,
    minorPerUnit: 100,
    names: ["Shop"],
    numbers: [],
    deliveries: [],
    payments: [],
    catalogue: new Catalogue(shirts),
  }
  // A pattern is compiled to machine code the second time that it runs.
  await readChat([CHAT], shop)
  await readChat([CHAT], shop)
}
