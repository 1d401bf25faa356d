import { defineWords } from "./define"

export const settingsWords = defineWords({
  title: { en: "Settings", th: "ตั้งค่า" },
})
