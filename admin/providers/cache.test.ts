import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query"
import { coalesced } from "./refresher"
import { serialiseWithinBounds, STORED_CHARACTERS } from "./stored-cache"

const newClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

function storeAndRestore(client) {
  const stored = serialiseWithinBounds({
    timestamp: 0,
    buster: "",
    clientState: dehydrate(client, { shouldDehydrateQuery: () => true }),
  })
  const restored = newClient()
  hydrate(restored, JSON.parse(stored).clientState)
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
    client.setQueryData(["one", n], "x".repeat(10_000), { updatedAt: n })
  }
  const { stored, restored } = storeAndRestore(client)
  expect(stored.length).toBeLessThan(STORED_CHARACTERS + 100)
  expect(restored.getQueryData(["list"])).toEqual({
    pages: ["a", "b"],
    pageParams: ["", "1"],
  })
  expect(restored.getQueryData(["one", 200])).toBeDefined()
  expect(restored.getQueryData(["one", 2])).toBeUndefined()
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

test("a burst of changes causes two refreshes, and loses no topic", async () => {
  const refresh = jest.fn(async () => {})
  const changed = coalesced(refresh)
  await Promise.all([
    ...Array.from({ length: 100 }, () => changed(["orders"])),
    changed(["products"]),
  ])
  expect(refresh.mock.calls).toEqual([[["orders"]], [["orders", "products"]]])
})
