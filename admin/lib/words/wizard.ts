import { defineWords } from "./define"

export const wizardWords = defineWords({
  title: { en: "New order", th: "สร้างออเดอร์" },
})
