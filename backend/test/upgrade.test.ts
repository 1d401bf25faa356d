import { createHash } from "node:crypto"
import { expect, inject, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import { client, ok } from "./support/client"
import { recorded, serveFormat1, stored } from "./support/format-1"
import { signIn } from "./support/shop"

/** A gift's address used to be listed first, if it was the last used. */
function inOneOrder(answer) {
  for (const { addresses } of answer.items ?? [])
    addresses?.sort((a, b) => a.id.localeCompare(b.id))
  return answer
}

/** Fields may have been added since, but none may have changed. */
async function expectTheSameShop({ owner }) {
  for (const [path, answer] of Object.entries(recorded.answers)) {
    const now = await ok(owner.get(path))
    expect.soft(inOneOrder(now), path).toMatchObject(inOneOrder(answer))
  }
  for (const [path, hash] of Object.entries(recorded.files)) {
    const bytes = await ok(owner.get(path))
    expect(createHash("sha256").update(bytes).digest("hex"), path).toBe(hash)
  }
  const second = await signIn("second@example.com")
  expect((await ok(second.get("/products"))).items).toMatchObject([
    { name: "Other mug", available: 1 },
  ])
  await expectBooksBalance()
}

async function expectTradeToGoOn({ owner, order }) {
  const place = (key) =>
    ok(
      owner.post("/orders", recorded.first_request, { "idempotency-key": key }),
    )
  expect((await place("chat-1")).number).toBe(1)
  expect((await place("another")).number).toBe(26)

  const { id } = await order("in_review")
  await ok(owner.post(`/orders/${id}/confirm-payment`))
  expect((await ok(owner.post(`/orders/${id}/ship`))).status).toBe("shipped")

  const site = client(recorded.storefront_key)
  const end = (path) => ok(site.post(`/storefront/reservations/${path}`))
  expect((await end("held/commit")).state).toBe("committed")
  expect((await end("committed/commit")).state).toBe("committed")
  expect((await end("released/release")).state).toBe("released")
  await expectBooksBalance()
}

test.each(["backup", inject("clusterUrl") ? "postgres" : "folder"])(
  "the first release's %s opens whole, and the shop carries on",
  async (form) => {
    const shop = await serveFormat1(stored[form])
    await expectTheSameShop(shop)
    await expectTradeToGoOn(shop)
  },
)
