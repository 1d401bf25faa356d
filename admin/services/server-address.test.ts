import { readServerAddress } from "./server-address"

test.each([
  ["https://orders.example.com", "https://orders.example.com"],
  [" Orders.Example.com/app/orders ", "https://orders.example.com"],
  ["192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["shop-pc.local:3000/", "http://shop-pc.local:3000"],
  ["http://orders.example.com:8080", "http://orders.example.com:8080"],
  ["", null],
  ["my shop", null],
  ["ftp://example.com", null],
  ["owner@example.com", null],
])("the server address %j reads as %j", (typed, origin) => {
  expect(readServerAddress(typed)).toBe(origin)
})
