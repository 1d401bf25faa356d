import type { Wording } from "../words/language"
import { stripInvisible, toAsciiDigits } from "./text"

export type Tracking = { courier: Wording; url: string }

type Courier = {
  name: Wording
  format: RegExp
  page: (number: string) => string
}

const brand = (name: string): Wording => ({ en: name, th: name })

/**
 * The first that fits is the courier. A format that several share is left out,
 * such as J&T's twelve digits or a Kerry branch's letters and digits.
 */
const COURIERS: Courier[] = [
  {
    name: { en: "Thailand Post", th: "ไปรษณีย์ไทย" },
    format: /^[A-Z]{2}\d{9}TH$/,
    page: (number) => `https://track.thailandpost.co.th/?trackNumber=${number}`,
  },
  {
    name: brand("SPX Express"),
    format: /^(SPXTH\d{11,12}|TH\d{12})[\dA-Z]$/,
    page: (number) => `https://spx.co.th/track?${number}`,
  },
  {
    name: brand("Flash Express"),
    format: /^THT?\d{4}(?=\d*[A-Z])[\dA-Z]{4,9}$/,
    page: (number) =>
      `https://www.flashexpress.co.th/fle/tracking?se=${number}`,
  },
  {
    name: brand("KEX"),
    format: /^KEX[\dA-Z]{8,14}$/,
    // Its page takes a number only in an encoding of its own, so it is pasted there.
    page: () => "https://th.kex-express.com/th/track/",
  },
  {
    name: brand("Ninja Van"),
    format: /^NVTH[\dA-Z]{6,20}$/,
    page: (number) => `https://www.ninjavan.co/th-th/tracking?id=${number}`,
  },
]

/** Where a parcel can be followed, if its number's format tells the courier. */
export function trackingOf(typed: string | null): Tracking | undefined {
  const number = toAsciiDigits(stripInvisible(typed ?? ""))
    .replace(/[\s-]/g, "")
    .toUpperCase()
  const courier = COURIERS.find(({ format }) => format.test(number))
  return courier && { courier: courier.name, url: courier.page(number) }
}
