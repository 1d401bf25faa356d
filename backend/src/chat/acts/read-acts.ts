import type { Product } from "../catalogue/catalogue"
import { familiesOf } from "../catalogue/products"
import { Terms } from "../catalogue/terms"
import type { Gazetteer } from "../gazetteer/gazetteer"
import { memoise } from "../memoise"
import { hasShopNumber, type ShopFacts } from "../shop"
import { around, cover, textOf } from "../text/spans"
import type { Turn } from "../turns/read-turns"
import type { Line } from "../turns/transcript"
import type { CustomerAct, Move, ShopAct } from "./act"
import type { Clause } from "./clauses/clause"
import { clausesIn } from "./clauses/split-clauses"
import { customerActs, newsIn } from "./customer/customer-acts"
import { detailActs, hasAddress, READ } from "./detail-acts"
import { findGoods } from "./mentions/find-mentions"
import { Gathering, type Part } from "./mentions/gathering"
import { isMention, isNamed } from "./mentions/mention"
import { methodActs, methodFinder, shopMethods } from "./method-acts"
import { shopActs } from "./shop/shop-acts"
import { readNumbers } from "./tokens/numbers"
import { isUnknown } from "./tokens/token"
import { tokeniser } from "./tokens/tokenise"

/** Whether a fragment is about goods, and so is no name or street. */
function isAboutGoods(parts: Part[]): boolean {
  const hasStrangers = parts.some((part) =>
    isMention(part) ? part.strange : isUnknown(part),
  )
  return parts.filter(isMention).some((mention) => {
    if (hasStrangers)
      return mention.words.length > 1 && !mention.strange && isNamed(mention)
    return (
      mention.words.length > 0 ||
      (mention.count !== undefined && parts.length > 1)
    )
  })
}

/** The families that a line leaves the chat to be about. */
function topicAfter(parts: Part[]): Product[] | undefined {
  const named = parts.filter(isMention).filter(isNamed).slice(-3)
  return named.length
    ? familiesOf(named.flatMap(({ products }) => products.slice(0, 60)))
    : undefined
}

/** The second stage: what each turn does. `source` is the chat's text. */
export function readActs(
  turns: Turn[],
  source: string,
  shop: ShopFacts,
  gazetteer?: Gazetteer,
): Move[] {
  const terms = new Terms(shop.catalogue)
  const tokenise = tokeniser(terms)
  const findMethods = methodFinder(shop)
  let topic: Product[] = []

  function partsOf(text: string, start: number, within: string): Part[] {
    const tokens = readNumbers(terms, tokenise(text, start), within)
    return findGoods(new Gathering(terms, tokens, topic, shop.minorPerUnit))
  }

  // The details go first, so that no house number is taken for a count.
  const details = detailActs(turns, {
    country: shop.country,
    gazetteer,
    isShopsPhone: (phone) => hasShopNumber(shop, phone),
    mentionsGoods: memoise((text) => isAboutGoods(partsOf(text, 0, text))),
  })
  const rest = cover(
    source,
    details.flatMap((act) => act.details.spans),
    READ,
  )

  function clausesOf(line: Line): Clause[] {
    const parts = partsOf(textOf(rest, line), line.start, rest)
    topic = topicAfter(parts) ?? topic
    return clausesIn(parts, rest)
  }

  function actsOfCustomer(line: Line, clauses: Clause[]): CustomerAct[] {
    const unread = textOf(rest, line)
    // Beside a phone or an address, "ไม่เอาแล้ว" and "พิมพ์สลับ" are about that.
    const isOfDetails = ({ kind }: CustomerAct): boolean =>
      unread !== textOf(source, line) &&
      ["withdraw", "unclear", "defer"].includes(kind)
    return [
      ...newsIn(line),
      ...clauses.flatMap(customerActs).filter((act) => !isOfDetails(act)),
      ...methodActs(
        findMethods,
        hasAddress(line) ? unread : line.text,
        line.start,
      ),
      ...details.filter(({ end }) => end === line.end),
    ]
  }

  function actsOfShop(lines: Line[], clauses: Clause[]): ShopAct[] {
    const { start, end } = around(lines)
    // Blank between the lines, so that no stamp is read and offsets hold.
    const text = lines.reduce(
      (all, line) => all.padEnd(line.start - start, "\n") + line.text,
      "",
    )
    return [
      ...shopActs({ start, end, text, clauses }),
      { kind: "methods", ...shopMethods(findMethods, text, start), start, end },
    ]
  }

  return turns.map(({ isShop, lines, daysLater }) => {
    const byLine = lines.map(clausesOf)
    const turn = { daysLater, clauses: byLine.flat() }
    if (isShop) {
      return { ...turn, isShop, acts: actsOfShop(lines, turn.clauses) }
    }
    const acts = lines.flatMap((line, at) => actsOfCustomer(line, byLine[at]!))
    return { ...turn, isShop, acts }
  })
}
