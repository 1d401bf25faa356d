type Places = {
  line1: string
  subdistrict?: string | null
  district?: string | null
  province: string
  postcode: string
  country: string
}

export const BANGKOK = "กรุงเทพมหานคร"

const STARTS_THAI = /^[ก-๛]/
const HAS_PREFIX = /^(ต\.|อ\.|จ\.|ตำบล|อำเภอ|จังหวัด|แขวง|เขต)/

function prefixed(prefix: string, place?: string | null): string {
  if (!place) return ""
  return STARTS_THAI.test(place) && !HAS_PREFIX.test(place)
    ? prefix + place
    : place
}

/** An address as a courier reads it. The country shows only when abroad. */
export function addressLines(address: Places, homeCountry: string): string[] {
  const capital = /^(กรุงเทพ|กทม)/.test(address.province)
  const locality = [
    prefixed(capital ? "แขวง" : "ต.", address.subdistrict),
    prefixed(capital ? "เขต" : "อ.", address.district),
  ].filter(Boolean)
  const province = prefixed(capital ? "" : "จ.", address.province)
  return [
    address.line1,
    locality.join(STARTS_THAI.test(address.province) ? " " : ", "),
    `${province} ${address.postcode}`,
    address.country === homeCountry ? "" : address.country,
  ].filter(Boolean)
}
