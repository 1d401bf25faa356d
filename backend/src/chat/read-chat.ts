import type { Country } from "@chat-orders/common/rules/phone"
import type { Catalogue } from "./goods/catalogue"
import { type Goods, mentionsGoods, readGoods } from "./goods/read-goods"
import { memoise } from "./memoise"
import { type Details, readDetails } from "./read-details"

/** The details go first, so that no house number is taken for a quantity. */
export async function readChat(
  text: string,
  country: Country,
  catalogue: Catalogue,
): Promise<Omit<Details, "rest"> & { goods: Goods }> {
  const { rest, ...details } = await readDetails(text, {
    country,
    mentionsGoods: memoise((fragment) => mentionsGoods(catalogue, fragment)),
  })
  return { ...details, goods: readGoods(catalogue, rest) }
}
