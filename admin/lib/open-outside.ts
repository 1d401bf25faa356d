import { openURL } from "expo-linking"
import { Platform } from "react-native"
import { t } from "./i18n"
import { showProblem } from "./toast"

/** Hands a web, `tel:` or `mailto:` address to the app that takes it. */
export function openOutside(url: string): void {
  // On the web expo-linking would replace the app with the page.
  if (Platform.OS === "web" && url.startsWith("http")) {
    window.open(url, "_blank", "noopener")
  } else {
    openURL(url).catch(() => showProblem(t("common.noApp")))
  }
}
