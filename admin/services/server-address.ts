import AsyncStorage from "@react-native-async-storage/async-storage"
import { Platform } from "react-native"

const KEY = "server-address"

/** The web app can talk only to the server that it came from. */
export const canChooseServer = Platform.OS !== "web"

let address = canChooseServer
  ? (readServerAddress(process.env.EXPO_PUBLIC_API_URL ?? "") ?? "")
  : window.location.origin

/**
 * The origin of an address as typed or pasted, or null where it is none.
 * Without a scheme, an IP address or a local name is http and the rest https.
 */
export function readServerAddress(typed: string): string | null {
  const [, scheme, host, port = ""] =
    /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]|$)/.exec(
      typed.trim().toLowerCase(),
    ) ?? []
  if (!host) return null
  const local = /^[\d.]+$|^localhost$|\.local$|^\[/.test(host)
  return `${scheme ?? (local ? "http" : "https")}://${host}${port}`
}

/** Empty on a phone that has not been told one yet. */
export function serverAddress(): string {
  return address
}

/** Makes a path from the server, such as an `image_url`, absolute. */
export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith("/") ? address + pathOrUrl : pathOrUrl
}

export async function restoreServerAddress(): Promise<void> {
  if (canChooseServer) address = (await AsyncStorage.getItem(KEY)) ?? address
}

export async function chooseServer(origin: string): Promise<void> {
  if (origin === address) return
  address = origin
  await AsyncStorage.setItem(KEY, origin)
}
