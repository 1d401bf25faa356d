// Sharing into the whole app, against the real server.
import { act, screen, userEvent, waitFor } from "@testing-library/react-native"
import { Directory, File, Paths } from "expo-file-system"
import { Linking } from "react-native"
import { useInbox } from "@/providers/inbox"
import { signIn, signOut } from "@/providers/session"
import { api } from "@/services/client"
import { closeDraft, useDrafts } from "@/store/drafts"
import { startDemo } from "./real-server"
import { renderApp } from "./render-app"
import { picture, shareIn, sharing, text } from "./sharing-stand-ins"

jest.mock(
  "expo-sharing",
  () => jest.requireActual("./sharing-stand-ins").sharing,
)
jest.mock(
  "expo-image-manipulator",
  () => jest.requireActual("./sharing-stand-ins").manipulator,
)
jest.mock("expo-crypto", () => ({
  getRandomValues: (words) =>
    jest.requireActual("node:crypto").randomFillSync(words),
}))

const CHAT =
  "Shirt x2\nสมหญิง รักดี 089-111-2233\n45/6 หมู่ 2 ต.สุเทพ อ.เมือง จ.เชียงใหม่ 50200"
const WAIT = { timeout: 30_000 }
const user = userEvent.setup()
const tap = async (name) =>
  user.press(await screen.findByRole("button", { name }, WAIT))
const expectScreen = (name) => screen.findByRole("heading", { name }, WAIT)
const expectTotal = (total) =>
  waitFor(
    () => expect(screen.getByTestId("total_minor")).toHaveTextContent(total),
    WAIT,
  )
const waiting = () =>
  new Directory(Paths.document, "shared-in")
    .list()
    .map(({ uri }) => new File(uri).textSync())

let demo
const signInOwner = () =>
  signIn(demo.origin, { email: "empty@demo.test", password: "demo-password" })

jest.setTimeout(180_000)

beforeAll(async () => {
  demo = await startDemo()
  await signInOwner()
  const add = (name, price_minor) =>
    api.post("/products", { sku: name, name, price_minor, stock_on_hand: 9 })
  const shirt = await add("Shirt", 15000)
  await add("Hat", 5000)
  const delivery = await api.post("/delivery-methods", {
    name: "Post",
    fee_minor: 4000,
  })
  const payment = await api.post("/payment-methods", {
    kind: "bank_transfer",
    label: "PromptPay",
    promptpay_id: "0812345678",
  })
  await api.post("/orders", {
    source: "line",
    details_later: true,
    customer: { name: "Ploy" },
    lines: [{ product_id: shirt.id, qty: 1 }],
    delivery_method_id: delivery.id,
    payment_method_id: payment.id,
  })
})

beforeEach(() => {
  Object.keys(useDrafts.getState().drafts).forEach(closeDraft)
  Linking.addEventListener.mockClear()
})

afterAll(() => demo?.stop())

test("a chat that starts the app opens Review, and one more can join its draft", async () => {
  shareIn(text(CHAT))
  Linking.getInitialURL.mockResolvedValueOnce("chat-orders://expo-sharing")
  renderApp()
  await expectScreen("Review")
  await expectTotal("Total฿340.00")
  expect([waiting(), sharing.getSharedPayloads()]).toEqual([[], []])

  await act(async () => shareIn(text("Hat x1")))
  await expectScreen("Shared chat")
  await tap(/^สมหญิง รักดี/)
  await expectTotal("Total฿390.00")
})

test("a chat shared while signed out waits through a restart", async () => {
  await signOut()
  renderApp()
  await expectScreen("Sign in")
  await act(async () => shareIn(text(CHAT)))
  expect([waiting(), sharing.getSharedPayloads()]).toEqual([[CHAT], []])

  screen.unmount()
  useInbox.setState(useInbox.getInitialState())
  renderApp()
  await expectScreen("Sign in")
  await act(signInOwner)
  await expectScreen("Review")
})

test("a picture is kept as a JPEG, and opens the transfer form of an order that owes", async () => {
  renderApp()
  await expectScreen("Orders")
  await act(async () => shareIn(picture("slip")))
  await expectScreen("Shared slip")
  expect(waiting()).toEqual(["jpeg of slip"])

  await tap("Back")
  await tap("Open")
  await tap(/^#1 Ploy/)
  const slip = await screen.findByLabelText("Transfer slip", {}, WAIT)
  expect(JSON.stringify(slip.props.source)).toContain("/shared-in/")
  expect(screen.getByDisplayValue(/^190/)).toBeOnTheScreen()
  await tap("Close")
  await tap("Discard")
  await waitFor(() => expect(waiting()).toEqual([]))
})
