import NetInfo from "@react-native-community/netinfo"
import { create } from "axios"
import { AppState, Platform } from "react-native"
import { serverUrl } from "./server-address"

const WHILE_ONLINE_MS = 60_000
const WHILE_OFFLINE_MS = 3000

const health = create({ timeout: 10_000 })

// netinfo only says when to look. Its own test would ask Google, and on Android
// it lets the system's "no internet" overrule any other server's answer.
NetInfo.configure({ reachabilityShouldRun: () => false })

let check: (() => void) | null = null

/** Looks again now, since a failed call is the first sign of a lost signal. */
export function recheckConnection(): void {
  check?.()
}

/**
 * Online means that our own server answers, which on a shop's Wi-Fi it may do
 * with no internet. Returns a function that stops watching.
 */
export function watchConnection(
  onChange: (online: boolean) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let asked = 0
  let answered = 0
  check = async () => {
    const turn = ++asked
    const online = await health.head(serverUrl("/health")).then(
      () => true,
      () => false,
    )
    // A check that hung on the old network must not undo a later one.
    if (turn < answered) return
    answered = turn
    clearTimeout(timer)
    timer = setTimeout(
      recheckConnection,
      online ? WHILE_ONLINE_MS : WHILE_OFFLINE_MS,
    )
    onChange(online)
  }
  // It also reports the present state, which makes the first check.
  const unsubscribe = NetInfo.addEventListener(recheckConnection)
  // Staff come back from the chat app to paste at once, and a phone may have
  // cut the app's network while it was in the background.
  const returns = AppState.addEventListener("change", (state) => {
    if (state === "active") recheckConnection()
  })
  return () => {
    check = null
    answered = Infinity
    clearTimeout(timer)
    returns.remove()
    unsubscribe()
  }
}

// netinfo does not listen for these in Chromium, and so misses flight mode.
if (Platform.OS === "web") {
  window.addEventListener("online", recheckConnection)
  window.addEventListener("offline", recheckConnection)
}
