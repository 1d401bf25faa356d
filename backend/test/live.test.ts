import { once } from "node:events"
import { expect, test } from "vitest"
import { ok } from "./support/client"
import { listen } from "./support/device"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

test("a shop's devices hear of a burst of orders a few times, and other shops not at all", async () => {
  const [shop, other] = [await openShop(), await openShop()]
  const shirt = await shop.product(100)
  await new Promise((resolve) => setTimeout(resolve, 1100))
  const [device, stranger] = [
    await listen(shop.owner.token),
    await listen(other.owner.token),
  ]

  const began = Date.now()
  await Promise.all(Array.from({ length: 40 }, () => shop.place([[shirt, 1]])))
  await expect.poll(() => device.heard.length).toBeGreaterThan(1)

  expect(device.heard[0]).toEqual(["orders", "products", "customers"])
  expect(device.heard.length).toBeLessThanOrEqual(
    1 + Math.ceil((Date.now() - began) / 500),
  )
  expect(stranger.heard).toEqual([])
})

test("a bad token is turned away, and a removed member is cut off", async () => {
  await expect(listen("nonsense")).rejects.toThrow("signed_out")
  const shop = await openShop()
  const staff = await shop.hire()
  const { socket } = await listen(staff.token)
  const closed = once(socket, "disconnect")
  await ok(shop.owner.delete(`/members/${staff.member.id}`))
  expect((await closed)[0]).toBe("io server disconnect")
})
