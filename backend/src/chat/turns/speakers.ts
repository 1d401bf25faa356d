import { PHONE } from "../details/patterns"
import { hasShopNumber, type ShopFacts } from "../shop"
import { consonantsOf } from "../text/sound"
import { SELF } from "./marks"
import type { Messages, Said } from "./messages"

export type Sides = {
  shop: Set<string>
  /** The speakers to ask staff about, the likelier shop first. */
  unclear?: string[]
}

const POINTS = {
  certain: 100,
  shopsName: 8,
  stretchOfName: 4,
  partOfName: 2,
  staffWord: 6,
  shopWord: 1,
  shopsNumber: 4,
  otherPhone: -3,
  partner: -6,
  opensChat: -1.5,
}
/** A lead smaller than this is put to staff. */
const CLEAR_LEAD = 2
const MOST_SPEAKERS = 12
/** Enough of a speaker's words to judge their manner by. */
const SAMPLE_LENGTH = 2000

const STAFF_WORD = /แอดมิน|แม่ค้า|พ่อค้า|^ร้าน(?:ค้า)?$|admin|seller|^shop$/i
const SHOP_WORD = /ร้าน|shop|store|official/i

/** What only one side of a sale tends to say. A shop's words count up. */
const MANNER: [RegExp, number][] = [
  [/(?:ขอ|แจ้ง|รบกวน)(?:ชื่อ|ที่อยู่|เบอร์)|address,? please|your address/i, 3],
  [/(?:ยอด|รวม|ค่าส่ง|ทั้งหมด|total|shipping)[^\n\d]{0,8}\d\d/i, 2],
  [/ละ ?\d{2,}(?!.*(?:ใช่|หรอ))|\d ?(?:บาท|\.-|baht|thb)(?!.*(?:ใช่|\?))/i, 1.5],
  [
    /ใคร(?:เอา|สนใจ|รับ)|เข้าใหม่|เปิดจอง|เปิดรับ|ลูกค้า|รับทราบ|ยินดี|อุดหนุน|ขออภัย|เลขพัสดุ ?[a-z\d]|ส่งฟรี(?:ค|จ|นะ)|สอบถาม.*ได้เลย/i,
    2,
  ],
  [/(?:รับ|สนใจ)[^\n]{0,30}(?:ไหม|มั้ย|ดีคะ|ดีครับ)|รับกี่|would you like/i, 1.5],
  [/^(?:ยัง)?มี(?:ค่|ครับ|จ้)|หมด(?:แล้ว|พอดี)?(?:ค่|ครับ|จ้)|^ได้เลย|we have/im, 1.5],
  [/(?:^| )(?:งั้น)?(?:เอา|สั่ง|ขอสั่ง|อยากได้|cf)(?![^\n]*(?:ไหม|มั้ย|ดีคะ))/im, -2],
  [
    /i(?:'ll| will) take|i(?:'d| would) like|i want|(?:can|could) i (?:get|have)|i(?:'ll)? (?:pay|transfer)/i,
    -2,
  ],
  [/เท่าไ|กี่บาท|กี่วัน|ยังไง|มี[^\n]{0,30}(?:ไหม|มั้ย|ป่าว)|how much|do you/i, -2],
  [
    /โอนแล้ว(?!แจ้ง|ส่ง|รบกวน)|โอนเรียบร้อย|ขอเลขบัญชี|ขอผ่าน|คิดดูก่อน|ที่สั่งไป|แม่ค้า|transferred/i,
    -2,
  ],
  [/(?:ต\.|อ\.|จ\.|แขวง|เขต|ตำบล|กทม|bangkok|moo|soi|road)[^]{0,80}\d{5}/i, -1],
  [
    /\b(?:sir|madam)\b|\d\/(?:kg|pc|box)|(?:[^\d\n]\d{2,3}[059]\n.*){2}|\d ?[+=] ?\d\d/i,
    1.5,
  ],
  [/^[\d,]{3,6} ?(?:ค่|ครับ|จ้|บาท|ka|\+|$)/im, 1.5],
]

function squeezed(name: string): string {
  return name.toLowerCase().replace(/^ร้าน|[^\p{L}\p{M}\d]|\uFE0F/gu, "")
}

/** How far a display name is one of the shop's own, in either script. */
function likeness(speaker: string, own: string): number {
  const [name, known] = [squeezed(speaker), squeezed(own)]
  if (name.length < 3 || known.length < 3) return 0
  // A short name, as staff have, may as well be a customer's.
  if (name.includes(known) && known.length > 5) return POINTS.shopsName
  const sharesStretch = Array.from(name.slice(4), (_, at) =>
    name.slice(at, at + 5),
  ).some((part) => known.includes(part))
  if (sharesStretch) return POINTS.stretchOfName
  const sound = consonantsOf(name).slice(0, 4)
  const isAlike =
    name.includes(known) ||
    known.includes(name) ||
    (sound.length === 4 && consonantsOf(known).includes(sound))
  return isAlike ? POINTS.partOfName : 0
}

function shopPoints(
  speaker: string,
  { said, partner }: Messages,
  shop: ShopFacts,
): number {
  const text = said
    .flatMap((line) => (line.speaker === speaker ? line.text : []))
    .join("\n")
    .slice(0, SAMPLE_LENGTH)
  const clues: [boolean, number][] = [
    [STAFF_WORD.test(speaker), POINTS.staffWord],
    [SHOP_WORD.test(speaker), POINTS.shopWord],
    [
      hasShopNumber(shop, text.replace(/.*โอน.*(?:แล้ว|ใช่).*/g, "")),
      POINTS.shopsNumber,
    ],
    [
      (text.match(PHONE) ?? []).some((phone) => !hasShopNumber(shop, phone)),
      POINTS.otherPhone,
    ],
    [speaker === partner, POINTS.partner],
    [speaker === said[0]?.speaker, POINTS.opensChat],
    ...MANNER.map(([cue, points]): [boolean, number] => [
      cue.test(text),
      points,
    ]),
  ]
  return clues.reduce(
    (sum, [holds, points]) => (holds ? sum + points : sum),
    Math.max(0, ...shop.names.map((own) => likeness(speaker, own))),
  )
}

function speakersOf(said: Said[]): string[] {
  return [...new Set(said.flatMap(({ speaker }) => speaker ?? []))]
}

/**
 * Tells the shop's speakers from the customer's. A chat has one customer, so
 * all the others are staff unless they too speak as customers do.
 */
export function takeSides(
  messages: Messages,
  shop: ShopFacts,
  confirmed: string[],
): Sides {
  const isCertain = (name: string): boolean =>
    name === SELF || confirmed.includes(name)
  const ranked = speakersOf(messages.said)
    .slice(0, MOST_SPEAKERS)
    .map((name) => ({
      name,
      points: isCertain(name)
        ? POINTS.certain
        : shopPoints(name, messages, shop),
    }))
    .sort((a, b) => b.points - a.points)
  const [first, last] = [ranked[0], ranked.at(-1)]
  if (!first || !last) return { shop: new Set() }

  const isStaff = ({ name, points }: typeof first): boolean => {
    if (isCertain(name)) return true
    if (first.name === SELF) return false
    if (name === last.name) return first === last && points >= POINTS.staffWord
    return name === first.name || (points >= 0 && points > last.points)
  }
  const isUnclear =
    first !== last &&
    !isCertain(first.name) &&
    (first.points - last.points < CLEAR_LEAD || first.points < POINTS.opensChat)
  return {
    shop: new Set(ranked.filter(isStaff).map(({ name }) => name)),
    unclear: isUnclear ? ranked.map(({ name }) => name) : undefined,
  }
}
