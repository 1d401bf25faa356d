import { defineWords } from "./define"

export const orderWords = defineWords({
  title: { en: "Order", th: "ออเดอร์" },
})
