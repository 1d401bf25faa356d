import { expect, test } from "vitest"
import { romanise } from "./romanise"
import { spellingKey } from "./spelling"

test.each([
  ["คลองเตยเหนือ", "Khlong Toei Nuea", "Klongtoey Nua"],
  ["ห้วยขวาง", "Huai Khwang", "Huaykwang"],
  ["ลาดพร้าว", "Lat Phrao", "Ladprao"],
  ["ศรีราชา", "Si Racha", "Sriracha"],
  ["ชลบุรี", "Chon Buri", "Cholburi"],
  ["สาทร", "Sathon", "Sathorn"],
  ["ราชเทวี", "Ratchathewi", "Rajathevee"],
  ["เชียงใหม่", "Chiang Mai", "Chiengmai"],
])("%s is %s, and has the key of %s", (thai, official, popular) => {
  expect(romanise(thai)).toBe(official.toLowerCase().replaceAll(" ", ""))
  expect(spellingKey(popular)).toBe(spellingKey(official))
})

test("Thai keys ignore tone marks and like-sounding letters only", () => {
  expect(spellingKey("ศรีษะเกษ")).toBe(spellingKey("ศรีสะเกษ"))
  expect(spellingKey("เมื่อง")).toBe(spellingKey("เมือง"))
  expect(spellingKey("บางพลี")).not.toBe(spellingKey("บางพลัด"))
})
