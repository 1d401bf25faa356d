import { expect, test } from "vitest"
import { completePlace } from "./places"

const SUTHEP = {
  subdistrict: "สุเทพ",
  district: "เมืองเชียงใหม่",
  province: "เชียงใหม่",
  postcode: "50200",
}

async function subdistricts(query: string) {
  return (await completePlace(query, 50)).map((place) => place.subdistrict)
}

test.each(["สุเทพ", "ต.สุเทพ", "Suthep", "sutep", "สุเท เชียงใหม่", "สุเทพ ๕๐๒"])(
  "completes %s",
  async (query) => {
    expect((await completePlace(query, 5))[0]).toEqual(SUTHEP)
  },
)

test("lists the subdistricts of a postcode", async () => {
  expect(await subdistricts("50200")).toEqual(["พระสิงห์", "ศรีภูมิ", "สุเทพ"])
})

test("lists the start of a postcode in order, up to the limit", async () => {
  const codes = (await completePlace("831", 8)).map((place) => place.postcode)
  expect(codes).toHaveLength(8)
  expect(codes).toEqual(codes.filter((code) => code?.startsWith("831")).sort())
})

test("lists a district's subdistricts, with those that the package lacks", async () => {
  expect((await subdistricts("เขตบางบอน กทม")).sort()).toEqual([
    "คลองบางบอน",
    "คลองบางพราน",
    "บางบอนเหนือ",
    "บางบอนใต้",
  ])
})

test("finds a name that the package garbles in English", async () => {
  expect((await subdistricts("Khlong Ton Sai"))[0]).toBe("คลองต้นไทร")
})

test("takes the digit of a numbered canal as part of its name", async () => {
  expect(await subdistricts("คลอง 3")).toContain("คลองสาม")
})

test.each(["", "อ.", "99999", "zzzz", "(*"])(
  "finds nothing for %j",
  async (query) => {
    expect(await completePlace(query, 5)).toEqual([])
  },
)
