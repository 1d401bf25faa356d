import { form, ok } from "../support/client"

async function underReview(shop) {
  const path = `/orders/${(await shop.newOrder()).id}/transfer-notice`
  return ok(shop.owner.post(path, form(shop.transfer)))
}

export default {
  "POST /orders/:id/transfer-notice": async (shop) => ({
    params: { id: (await shop.newOrder()).id },
    body: shop.transfer,
  }),
  "GET /transfer-notices/:id/slip": async (shop) => ({
    params: { id: (await underReview(shop)).transfer_notices[0].id },
  }),
  "POST /orders/:id/confirm-payment": async (shop) => {
    const { id, revision } = await underReview(shop)
    return { params: { id }, body: { revision } }
  },
  "POST /orders/:id/reject-payment": async (shop) => {
    const { id, revision } = await underReview(shop)
    return { params: { id }, body: { revision, reason: "r" } }
  },
}
