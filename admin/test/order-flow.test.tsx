// The whole app as iOS and Android resolve it, against the real server.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, userEvent } from "@testing-library/react-native"
import { getStringAsync, setStringAsync } from "expo-clipboard"
import { signIn } from "@/providers/session"
import { api } from "@/services/client"
import { startDemo } from "./real-server"
import { renderApp } from "./render-app"

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}))
jest.mock("expo-crypto", () => ({
  getRandomValues: (words) =>
    jest.requireActual("node:crypto").randomFillSync(words),
}))

// Every visible word goes through Text, so its calls show what was drawn again.
const mockDrawn = []
jest.mock("@/components/ui/text", () => {
  const { Text } = jest.requireActual("@/components/ui/text")
  return {
    Text: (props) => {
      mockDrawn.push([props.children].flat().join(""))
      return Text(props)
    },
  }
})

const WAIT = { timeout: 30_000 }
const user = userEvent.setup()
const find = (name) =>
  screen.findByRole("button", { name, disabled: false }, WAIT)
const tap = async (name) => user.press(await find(name))
const expectStep = (name) => screen.findByRole("heading", { name }, WAIT)
const settle = () => act(() => new Promise((done) => setTimeout(done, 1000)))

let demo, shirt

beforeAll(async () => {
  demo = await startDemo()
  await signIn(demo.origin, {
    email: "empty@demo.test",
    password: "demo-password",
  })
  const add = (name, price_minor) =>
    api.post("/products", { sku: name, name, price_minor, stock_on_hand: 3 })
  shirt = await add("Shirt", 15000)
  await add("Hat", 5000)
  await api.post("/delivery-methods", { name: "Post", fee_minor: 4000 })
  await api.post("/payment-methods", {
    kind: "bank_transfer",
    label: "PromptPay",
    promptpay_id: "0812223333",
  })
})

afterAll(() => demo?.stop())

async function openNewOrder() {
  renderApp()
  await tap("New order")
  await find("Add one: Shirt")
}

test("a pasted chat becomes an order with a copied link", async () => {
  await openNewOrder()
  getStringAsync.mockResolvedValue(
    "Shirt x2\nสมหญิง รักดี 089-111-2233\n45/6 หมู่ 2 ต.สุเทพ อ.เมือง จ.เชียงใหม่ 50200",
  )
  await tap("Paste from chat")
  await tap("Next")
  await expectStep("Customer")
  expect(screen.getByLabelText("Postcode")).toHaveDisplayValue("50200")
  await user.press(screen.getByRole("radio", { name: "LINE" }))
  await tap("Next")
  await expectStep("Delivery & payment")
  await tap("Next")
  await expectStep("Review")
  expect(screen.getByTestId("total_minor")).toHaveTextContent("Total฿340.00")
  const drafts = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("draft:"))
  expect(await drafts()).toHaveLength(1)

  await settle()
  await tap("Place order")
  await tap("Copy link")
  const { items } = await api.get("/orders")
  const order = await api.get(`/orders/${items[0].id}`)
  expect(setStringAsync).toHaveBeenCalledWith(order.invoice_url)
  expect(await api.get(`/products/${shirt.id}`)).toMatchObject({ available: 1 })
  expect(await drafts()).toEqual([])
  await tap("Back")
  await expectStep("Orders")
  expect(
    screen.queryByLabelText("Back", { includeHiddenElements: true }),
  ).toBeNull()
})

test("a stepper tap draws only its row and the cart bar", async () => {
  await openNewOrder()
  await tap("Add one: Shirt")
  await settle()
  mockDrawn.length = 0
  await tap("Add one: Hat")
  await tap("Add one: Hat")
  await settle()
  expect(new Set(mockDrawn)).toEqual(
    new Set([
      ...["Hat", "฿50.00", "3 available"],
      ...["2 items", "3 items", "Subtotal", "฿200.00", "฿250.00"],
      ...["Paste from chat", "Next"],
    ]),
  )
})
