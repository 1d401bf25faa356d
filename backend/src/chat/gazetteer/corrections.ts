import { BANGKOK } from "@chat-orders/common/rules/address"

/** Province, district, subdistrict and postcode. */
export type Row = readonly [string, string, string, string]

/** Subdistricts that thai-address-universal lacks. */
export const MISSING_ROWS: readonly Row[] = [
  [BANGKOK, "ดินแดง", "รัชดาภิเษก", "10400"],
  [BANGKOK, "บางบอน", "คลองบางบอน", "10150"],
  [BANGKOK, "บางบอน", "บางบอนเหนือ", "10150"],
  [BANGKOK, "บางบอน", "บางบอนใต้", "10150"],
  [BANGKOK, "พญาไท", "พญาไท", "10400"],
  [BANGKOK, "พระโขนง", "พระโขนงใต้", "10260"],
]

/** Rows that are not so, by "subdistrict/postcode". */
export const FALSE_ROWS: ReadonlySet<string> = new Set([
  // The university has a post office, but is no subdistrict.
  "มหาวิทยาลัยขอนแก่น/40002",
  // Split into four in 2017.
  "บางบอน/10150",
  // Its only postcode is 10330.
  "วังใหม่/10110",
  "วังใหม่/10120",
  "วังใหม่/10400",
  "วังใหม่/10500",
])

/** Names that the package misspells, by "district/subdistrict". */
export const RESPELLED: Readonly<Record<string, string>> = {
  "บางกอกน้อย/อรุณอัมรินทร์": "อรุณอมรินทร์",
  "สัมพันธวงศ์/จักรวรรดิ์": "จักรวรรดิ",
}
