import { expect, test } from "vitest"
import { indexCatalogue } from "./goods/catalogue"
import { readChat } from "./read-chat"

const catalogue = indexCatalogue([
  { id: "foam", sku: "F1", name: "โฟมล้างหน้า" },
  { id: "honey", sku: "H1", name: "น้ำผึ้ง" },
  { id: "navy", sku: "P1", name: "เสื้อโปโล", variant: "กรมท่า / L" },
  { id: "white", sku: "P2", name: "เสื้อโปโล", variant: "ขาว / L" },
])
const NAME = "มานี มีสุข"

test.each([
  [`โฟมล้างหน้า ${NAME} 9/1 ม.2`, NAME, "9/1 ม.2", { foam: 1 }],
  [`โฟมล้างหน้า2หลอด${NAME} 9/1 ม.2`, NAME, "9/1 ม.2", { foam: 2 }],
  [`${NAME}\nโฟมล้างหน้า 2 9/1 ม.2`, NAME, "9/1 ม.2", { foam: 2 }],
  [`${NAME}\nโปโล 1 ตัว\nกรม L\n9/1 ม.2`, NAME, "9/1 ม.2", { navy: 1 }],
  [`${NAME}\nร้านน้ำผึ้งป้าน้อย 12 ม.2`, NAME, "ร้านน้ำผึ้งป้าน้อย 12 ม.2", {}],
  ["น้ำผึ้ง ใจงาม 9/1 ม.2", "น้ำผึ้ง ใจงาม", "9/1 ม.2", {}],
])("parts goods from the details in %j", async (opening, name, line1, cart) => {
  const text = `${opening} ต.สุเทพ อ.เมือง จ.เชียงใหม่ 0812345678`
  expect(await readChat(text, "TH", catalogue)).toMatchObject({
    contact: { name },
    address: { line1 },
    goods: {
      lines: Object.entries(cart).map(([product_id, qty]) => ({
        product_id,
        qty,
      })),
    },
  })
})
