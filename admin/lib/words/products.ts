import { defineWords } from "./define"

export const productsWords = defineWords({
  title: { en: "Products", th: "สินค้า" },
})
