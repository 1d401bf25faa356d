import { router } from "expo-router"

/** Back, or to Orders where a link opened the app on this screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace("/")
}
