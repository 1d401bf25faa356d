import { ok } from "../support/client"

function methodSamples(path, body) {
  const added = async (shop) => ({
    id: (await ok(shop.owner.post(path, body))).id,
  })
  return {
    [`GET ${path}`]: () => ({}),
    [`POST ${path}`]: () => ({ body }),
    [`PATCH ${path}/:id`]: async (shop) => ({
      params: await added(shop),
      body,
    }),
    [`DELETE ${path}/:id`]: async (shop) => ({ params: await added(shop) }),
  }
}

export default {
  ...methodSamples("/delivery-methods", { name: "N", fee_minor: 1 }),
  ...methodSamples("/payment-methods", {
    kind: "bank_transfer",
    label: "B",
    bank_name: "B",
    account_name: "A",
    account_number: "1",
    promptpay_id: "0812223333",
  }),
  "GET /payment-methods/:id/promptpay.png": (shop) => ({
    params: { id: shop.payment.id },
  }),
}
