import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query"
import { coalesced } from "./refresher"
import {
  deserialise,
  serialiseWithinBounds,
  STORED_BYTES,
} from "./stored-cache"

const newClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

function storeAndRestore(client, timestamp = 0) {
  const stored = serialiseWithinBounds({
    timestamp,
    buster: "",
    clientState: dehydrate(client, { shouldDehydrateQuery: () => true }),
  })
  const restored = newClient()
  hydrate(restored, deserialise(stored).clientState)
  return { stored, restored }
}

test("the stored cache keeps the top of each list, then the newest records that fit", () => {
  const client = newClient()
  client.setQueryData(
    ["list"],
    { pages: ["a", "b", "c"], pageParams: ["", "1", "2"] },
    { updatedAt: 1 },
  )
  for (let n = 2; n <= 200; n++) {
    client.setQueryData(["orders", "one", n], "ก".repeat(10_000), {
      updatedAt: n,
    })
  }
  const { stored, restored } = storeAndRestore(client)
  expect(Buffer.byteLength(stored)).toBeLessThan(STORED_BYTES + 200)
  expect(restored.getQueryData(["list"])).toEqual({
    pages: ["a", "b"],
    pageParams: ["", "1"],
  })
  expect(restored.getQueryData(["orders", "one", 200])).toBeDefined()
  expect(restored.getQueryData(["orders", "one", 2])).toBeUndefined()
})

test("a failed refresh does not cost the stored cache its last good answer", async () => {
  const client = newClient()
  client.setQueryData(["one"], "good")
  await client.prefetchQuery({
    queryKey: ["one"],
    queryFn: () => Promise.reject(new Error()),
  })
  expect(storeAndRestore(client).restored.getQueryState(["one"])).toMatchObject(
    { status: "success", data: "good" },
  )
})

test("an answer is stored for a week, however often the cache is saved", () => {
  const client = newClient()
  client.setQueryData(["one"], "old", { updatedAt: 1 })
  const afterDays = (days) =>
    storeAndRestore(client, days * 86_400_000).restored.getQueryData(["one"])
  expect([afterDays(6), afterDays(8)]).toEqual(["old", undefined])
})

test("a burst of changes causes two refreshes, and loses no topic", async () => {
  const refresh = jest.fn(async () => {})
  const changed = coalesced(refresh)
  await Promise.all([
    ...Array.from({ length: 100 }, () => changed(["orders"])),
    changed(["products"]),
  ])
  expect(refresh.mock.calls).toEqual([[["orders"]], [["orders", "products"]]])
})
