// Where a library does something else on a phone than its docs suggest.
import { once } from "node:events"
import { createServer } from "node:http"
import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native"
import { createAudioPlayer, setAudioModeAsync } from "expo-audio"
import { File } from "expo-file-system"
import { launchImageLibraryAsync } from "expo-image-picker"
import { DeviceEventEmitter, NativeModules, Platform } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Toast from "react-native-toast-message"
import { create } from "zustand"
import { SubmitFooter } from "@/components/forms/form-frames"
import { Button } from "@/components/ui/button"
import { ToastHost } from "@/components/ui/toast-host"
import { pickPicture } from "@/lib/files"
import { writePreference } from "@/lib/preferences"
import { useSharePicture } from "@/queries/pictures"
import { chime } from "@/queries/slip-chime"
import { watchConnection } from "@/services/connection"
import { chooseServer } from "@/services/server-address"
import { picture, sharing } from "./sharing-stand-ins"

jest.mock(
  "expo-sharing",
  () => jest.requireActual("./sharing-stand-ins").sharing,
)
jest.mock(
  "expo-image-manipulator",
  () => jest.requireActual("./sharing-stand-ins").manipulator,
)
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock("@/services/pictures", () => ({
  fetchPicture: async () => `data:image/png;base64,${btoa("QR")}`,
}))
// netinfo's own JavaScript, over a stand-in for its native module.
jest.mock("@react-native-community/netinfo", () => {
  jest.requireActual("react-native").NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  }
  return jest.requireActual("@react-native-community/netinfo")
})

const WAIT = { timeout: 30_000 }

test("a share sheet that never answers leaves Save buttons working", async () => {
  function Both() {
    const share = useSharePicture("qr.png")
    return (
      <>
        <Button label="Share QR" onPress={() => share.run("/qr")} />
        <SubmitFooter write={share} onSubmit={() => {}} />
      </>
    )
  }
  sharing.shareAsync.mockReturnValue(new Promise(() => {}))
  const client = new QueryClient()
  render(
    <QueryClientProvider client={client}>
      <Both />
    </QueryClientProvider>,
  )
  await userEvent.press(screen.getByRole("button", { name: "Share QR" }))
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled(), WAIT)
  expect(new File(sharing.shareAsync.mock.calls[0][0]).textSync()).toBe("QR")
  await waitFor(() => expect(client.isMutating()).toBe(0), WAIT)
  await screen.findByRole("button", { name: "Save", disabled: false }, WAIT)
})

test("a Wi-Fi with no internet is online for as long as our server answers", async () => {
  const server = createServer((_req, res) => res.end()).listen(0, "127.0.0.1")
  await once(server, "listening")
  await chooseServer(`http://127.0.0.1:${server.address().port}`)
  // Only Android adds its own verdict.
  const verdict = Platform.OS === "android" && { isInternetReachable: false }
  const wifi = { type: "wifi", isConnected: true, details: {}, ...verdict }
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(wifi)
  const fetched = jest.spyOn(globalThis, "fetch")

  const heard = []
  const stop = watchConnection((online) => heard.push(online))
  await waitFor(() => expect(heard).toContain(true), WAIT)
  expect(heard).not.toContain(false)

  server.close().closeAllConnections()
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", {
    type: "none",
    isConnected: false,
    ...verdict,
  })
  await waitFor(() => expect(heard.at(-1)).toBe(false), WAIT)
  stop()
  expect(JSON.stringify(fetched.mock.calls)).not.toContain("google")
})

test("an HDR HEIC from the photo library is uploaded as an ordinary JPEG", async () => {
  // ImagePickerOptions.swift defaults to `current`, which keeps the file as it is.
  launchImageLibraryAsync.mockImplementation(async (options) => {
    const converted =
      Platform.OS !== "ios" ||
      options.preferredAssetRepresentationMode === "compatible"
    const { value, mimeType } = picture(converted ? "8 bits" : "10 bits")
    return { assets: [{ uri: value, mimeType }] }
  })
  const { uri, type } = await pickPicture()
  expect([type, new File(uri).textSync()]).toEqual([
    "image/jpeg",
    "jpeg of 8 bits",
  ])
})

test("a toast stands above the keyboard, which its library hears only on iOS", () => {
  const keyboard = create(() => ({ isVisible: false, height: 0 }))
  useKeyboardState.mockImplementation(keyboard)
  render(<ToastHost />)
  const offset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset
  const resting = offset()
  act(() => keyboard.setState({ isVisible: true, height: 320 }))
  expect(offset()).toBeGreaterThan(320)
  act(() => keyboard.setState({ isVisible: false }))
  expect(offset()).toBe(resting)
})

test("the chime heeds the silent switch and the app's own", async () => {
  chime()
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalled(), WAIT)
  writePreference("sound", "off")
  chime()
  expect(setAudioModeAsync.mock.calls).toEqual([
    [expect.objectContaining({ playsInSilentMode: false })],
  ])
})
