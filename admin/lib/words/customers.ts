import { defineWords } from "./define"

export const customersWords = defineWords({
  title: { en: "Customers", th: "ลูกค้า" },
})
