import type { Product } from "../catalogue/catalogue"
import { Terms } from "../catalogue/terms"
import type { Gazetteer } from "../gazetteer/gazetteer"
import { memoise } from "../memoise"
import { hasShopNumber, type ShopFacts } from "../shop"
import { around, cover, spansOf, textOf } from "../text/spans"
import type { Turn } from "../turns/read-turns"
import type { Line } from "../turns/transcript"
import type { CustomerAct, Move } from "./act"
import { type Clause, splitClauses } from "./clauses"
import { customerActs } from "./customer-acts"
import { detailActs } from "./detail-acts"
import { familiesOf, MentionFinder, type Part } from "./find-mentions"
import { isMention, isNamed } from "./mention"
import { customerMethodActs, shopMethodAct } from "./method-acts"
import { readNumbers } from "./numbers"
import { shopActs } from "./shop-acts"
import { isUnknown, tokeniser } from "./tokens"

/** What a customer may say of the order as a whole. */
const NEWS = [
  [
    "paid",
    /(?:โอน|จ่าย|ชำระ)(?:เงิน|ให้|ไป)*(?:แล้ว|เรียบร้อย|ละ)|\b(?:transferred|paid)\b/gi,
  ],
  [
    "received",
    /(?<!ยัง|ไม่)(?:ได้รับ(?:ของ|สินค้า|พัสดุ)?|ได้ของ|ถึง)(?:เรียบร้อย|ครบ)?แล้ว(?!ค่อย|โทร|จะ|ให้|ช่วย)|\b(?:received|arrived)\b/gi,
  ],
  [
    "thisTime",
    /(?:รอบ|คราว|ครั้ง|งวด|เดือน)นี้|(?:รอบ|คราว|ครั้ง|งวด)(?:ก่อน|ที่แล้ว)|last time|สั่งอีกรอบ|สั่งใหม่|รอบใหม่|this time|order again|new order/gi,
  ],
  [
    "object",
    /^(?!.*(?:เบอร์|ที่อยู่|ชื่อ|เลขที่|ส่ง|โอน|ปลายทาง|รหัสไป|\d{5}|address|number|phone)).*?(?:ไม่ใช่|ผิด|ไม่ได้สั่ง|ไม่ถูก|เกินมา|ขาดไป|ตกไป|เปลี่ยน|\b(?:wrong|mistake|didn.t order|i said|change)\b)/gi,
  ],
  [
    "sameAddress",
    /(?<!ไม่ใช่|ไม่เอา)(?:ที่อยู่|ส่งที่|ส่ง)(?:เดิม|เหมือนเดิม)|same address/gi,
  ],
  [
    "gift",
    /ของขวัญ|เซอร์ไพร|(?:ส่ง|ซื้อ|สั่ง)[^ ]{0,12}(?:ให้|ฝาก)(?:คุณ)?(?:แม่|พ่อ|เพื่อน|แฟน|ลูก|หลาน|น้อง|พี่(?:สาว|ชาย)|ยาย|ย่า|ญาติ|ครู|หัวหน้า)|\b(?:gift|present|surprise)\b|\b(?:for|to) my (?:friend|mom|mum|mother|dad|father|sister|brother|wife|husband|\w+friend)/gi,
  ],
] as const

/** The second stage: what each turn does. `source` is the chat's text. */
export function readActs(
  turns: Turn[],
  source: string,
  shop: ShopFacts,
  gazetteer?: Gazetteer,
): Move[] {
  const terms = new Terms(shop.catalogue)
  const tokenise = tokeniser(terms)
  let topic: Product[] = []

  function partsOf(text: string, start: number, within: string): Part[] {
    const tokens = readNumbers(terms, tokenise(text, start), within)
    return new MentionFinder(terms, tokens, topic, shop.minorPerUnit).find()
  }

  const details = detailActs(turns, {
    country: shop.country,
    gazetteer,
    isShopsPhone: (phone) => hasShopNumber(shop, phone),
    mentionsGoods: memoise((text) => isAboutGoods(partsOf(text, 0, text))),
  })
  // The details go first, so that no house number is taken for a count.
  const rest = cover(
    source,
    details.flatMap((act) => act.details.spans),
    ";",
  )

  function clausesOf(line: Line): Clause[] {
    const parts = partsOf(textOf(rest, line), line.start, rest)
    const named = parts.filter(isMention).filter(isNamed).slice(-3)
    if (named.length === 1) topic = familiesOf(named[0]!.products)
    else if (named.length)
      topic = familiesOf(named.flatMap(({ products }) => products.slice(0, 60)))
    return splitClauses(parts, rest)
  }

  function customerLine(line: Line): CustomerAct[] {
    const givesDetails = textOf(rest, line) !== textOf(source, line)
    const news = NEWS.flatMap(([kind, sign]) =>
      spansOf(line.text, sign)
        .slice(0, 1)
        .map(({ start, end }) => ({
          kind,
          start: line.start + start,
          end: line.start + end,
        })),
    )
    return [
      ...news,
      ...clausesOf(line)
        .flatMap(customerActs)
        .filter(
          ({ kind }) =>
            !givesDetails || !/^(?:withdraw|unclear|defer)$/.test(kind),
        ),
      ...customerMethodActs(
        shop,
        /\d{5}|\d\/\d|[ตอจซถ]\./.test(line.text)
          ? textOf(rest, line)
          : line.text,
        line.start,
      ),
      ...details.filter(({ end }) => end === line.end),
    ]
  }

  return turns.map(({ isShop, lines, daysLater }): Move => {
    if (!isShop) return { isShop, daysLater, acts: lines.flatMap(customerLine) }
    const span = around(lines)
    // Blank between the lines, so that no stamp is read and offsets hold.
    const text = lines.reduce(
      (all, line) => all.padEnd(line.start - span.start, "\n") + line.text,
      "",
    )
    const acts = shopActs(lines.flatMap(clausesOf), text, span)
    return {
      isShop,
      daysLater,
      acts: [...acts, shopMethodAct(shop, text, span.start)],
    }
  })
}

/** Whether a fragment is about goods, and so is no name or street. */
function isAboutGoods(parts: Part[]): boolean {
  const mentions = parts.filter(isMention)
  const hasStrangers = parts.some((part) =>
    isMention(part) ? part.strange : isUnknown(part),
  )
  return mentions.some(
    (mention) =>
      (mention.words.length > 0 || mention.count !== undefined) &&
      (!hasStrangers ||
        (isNamed(mention) && !mention.strange && mention.words.length > 1)) &&
      (mention.words.length > 0 || parts.length > 1),
  )
}
