// Orders keep their own copy of an address, so nothing here changes one.
import {
  addressInputSchema,
  type AddressPatch,
  type Customer,
} from "@chat-orders/common/schemas/customer"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Language } from "@chat-orders/common/words/language"
import { announce } from "../../lib/changes"
import { withoutClash } from "../../lib/clash"
import { db } from "../../lib/database/connection"
import { parseInput } from "../../lib/parse"
import { found, notFound } from "../../lib/refusal"
import { fingerprint } from "./customer-filing"
import { readCustomer, withLockedCustomer } from "./customer.service"

type AddressKey = { id: string; address_id: string }

/** One that is corrected into another saved address takes that one's place. */
export async function editAddress(
  shop: Shop,
  { id: customer_id, address_id: id }: AddressKey,
  patch: AddressPatch,
  language: Language,
): Promise<Customer> {
  await withLockedCustomer(shop.id, customer_id, async (tx, { addresses }) => {
    const saved = found(addresses.find((address) => address.id === id))
    const patched = { ...saved, ...withoutClash(saved, patch) }
    const address = parseInput(
      addressInputSchema(shop.country),
      patched,
      language,
    )
    const print = { fingerprint: fingerprint(address) }
    await tx.address.deleteMany({
      where: { ...print, customer_id, id: { not: id } },
    })
    await tx.address.updateMany({
      where: { id },
      data: { ...address, ...print },
    })
  })
  announce(shop.id, "customers")
  return readCustomer(shop.id, customer_id)
}

export async function deleteAddress(
  shop_id: string,
  { id, address_id }: AddressKey,
): Promise<void> {
  const { count } = await db.address.deleteMany({
    where: { id: address_id, customer: { id, shop_id } },
  })
  if (count === 0) throw notFound()
  announce(shop_id, "customers")
}
