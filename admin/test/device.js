/* global jest */
// Stand-ins for the native modules that jest-expo does not cover.
jest.mock("react-native-reanimated", () => ({}))
jest.mock("react-native-gesture-handler", () => ({
  GestureHandlerRootView: require("react-native").View,
}))
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("expo-secure-store", () => {
  const keychain = new Map()
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }
})
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: () => `${require("../app.json").expo.scheme}://`,
}))
jest.mock("expo-audio", () => {
  const player = { seekTo: jest.fn(), play: jest.fn() }
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn() }
})
