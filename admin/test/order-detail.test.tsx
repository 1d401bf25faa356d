// What only a phone does on Sign in and Order detail, against the real server.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen, userEvent } from "@testing-library/react-native"
import { notificationAsync } from "expo-haptics"
import { getItemAsync } from "expo-secure-store"
import { Share } from "react-native"
import { startDemo } from "./real-server"
import { renderApp } from "./render-app"

jest.mock("expo-clipboard", () => ({ setStringAsync: async () => true }))
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}))

const WAIT = { timeout: 30_000 }
const user = userEvent.setup()
const tap = async (name) =>
  user.press(
    (await screen.findAllByRole("button", { name, disabled: false }, WAIT)).at(
      -1,
    ),
  )

let demo
beforeAll(async () => (demo = await startDemo()), 180_000)
afterAll(() => demo?.stop())

test("a phone is told its server, keeps the token in the keychain and shares a link", async () => {
  renderApp()
  const server = await screen.findByLabelText("Server address", {}, WAIT)
  await user.paste(server, demo.origin.replace("http://", ""))
  await user.paste(screen.getByLabelText("Email"), "staff@demo.test")
  await user.paste(screen.getByLabelText("Password"), "demo-password")
  await tap("Sign in")
  await tap(/^#8,.*Awaiting payment/)

  const token = await getItemAsync("session-token")
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(stored).toContainEqual(["server-address", demo.origin])
  expect(token).toEqual(expect.any(String))
  expect(JSON.stringify(stored)).not.toContain(token)

  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  await tap("Share")
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("/invoice/"),
  })
  await tap("Copy link")
  await screen.findByText("Link copied", {}, WAIT)
  expect(notificationAsync).toHaveBeenCalled()

  await tap("Back")
  await tap(/^#10,.*Awaiting payment/)
  await tap("Enter a slip from chat")
  expect(screen.getByLabelText(/^Transfer time/)).toBeOnTheScreen()
  await tap("Close")
  await tap("More")
  await tap("Cancel order")
  await tap("Cancel order")
  await screen.findByText("Order cancelled", {}, WAIT)
})
