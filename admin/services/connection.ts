import NetInfo from "@react-native-community/netinfo"
import { AppState, Platform } from "react-native"
import { serverUrl } from "./server-address"

let watching = false

/** Looks again now, since a failed call is the first sign of a lost signal. */
export function recheckConnection(): void {
  if (watching) void NetInfo.refresh()
}

/**
 * Online means that our own server answers, which on a shop's Wi-Fi it may do
 * with no internet. Returns a function that stops watching.
 */
export function watchConnection(
  onChange: (online: boolean) => void,
): () => void {
  watching = true
  NetInfo.configure({
    reachabilityUrl: serverUrl("/health"),
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  })
  const unsubscribe = NetInfo.addEventListener((state) => {
    // Null while a check is under way.
    const online = state.isConnected && state.isInternetReachable
    if (typeof online === "boolean") onChange(online)
  })
  // Staff come back from the chat app to paste at once, and a phone may have
  // cut the app's network while it was in the background.
  const returns = AppState.addEventListener("change", (state) => {
    if (state === "active") recheckConnection()
  })
  return () => {
    watching = false
    returns.remove()
    unsubscribe()
  }
}

// netinfo does not listen for these in Chromium, and so misses flight mode.
if (Platform.OS === "web") {
  window.addEventListener("online", recheckConnection)
  window.addEventListener("offline", recheckConnection)
}
