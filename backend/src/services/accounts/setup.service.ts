import type { Member, NewMember } from "@chat-orders/common/schemas/account"
import type { ShopInput } from "@chat-orders/common/schemas/shop"
import { db, type Tx } from "../../lib/database/connection"
import { notFound } from "../../lib/refusal"
import { randomToken, sha256 } from "../../lib/secrets"
import { settings } from "../../lib/settings"
import { enrolMember } from "./member.service"

const LINK_LIFE_MS = 24 * 3600 * 1000

export async function hasShop(): Promise<boolean> {
  return Boolean(await db.shop.findFirst({ select: { id: true } }))
}

/** A one-time link that creates a shop and its owner. */
export async function issueSetupLink(): Promise<string> {
  const token = randomToken()
  const expires_at = new Date(Date.now() + LINK_LIFE_MS)
  await db.setupLink.create({ data: { token_hash: sha256(token), expires_at } })
  return `${settings.publicUrl}/setup/${token}`
}

export async function requireSetupLink(
  token: string,
  tx: Tx = db,
): Promise<void> {
  const link = { token_hash: sha256(token), expires_at: { gt: new Date() } }
  if (!(await tx.setupLink.count({ where: link }))) throw notFound()
}

export async function foundShop(
  tx: Tx,
  shop: ShopInput,
  owner: NewMember,
): Promise<Member> {
  const { id } = await tx.shop.create({
    data: { ...shop, order_counter: { create: {} } },
  })
  return enrolMember(tx, id, "owner", owner)
}

/** Spends every link, since each restart of an empty server printed one. */
export function completeSetup(
  token: string,
  shop: ShopInput,
  owner: NewMember,
): Promise<Member> {
  return db.$transaction(async (tx) => {
    await requireSetupLink(token, tx)
    const spent = await tx.setupLink.deleteMany()
    if (spent.count === 0) throw notFound()
    return foundShop(tx, shop, owner)
  })
}
