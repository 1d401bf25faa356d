import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular"
import { NotoSansThai_500Medium } from "@expo-google-fonts/noto-sans-thai/500Medium"
import { NotoSansThai_600SemiBold } from "@expo-google-fonts/noto-sans-thai/600SemiBold"
import { NotoSansThai_700Bold } from "@expo-google-fonts/noto-sans-thai/700Bold"
import { Platform } from "react-native"

export type Weight = "regular" | "medium" | "semibold" | "bold"

export const fonts = {
  "Inter-regular": Inter_400Regular,
  "Inter-medium": Inter_500Medium,
  "Inter-semibold": Inter_600SemiBold,
  "Inter-bold": Inter_700Bold,
  "Thai-regular": NotoSansThai_400Regular,
  "Thai-medium": NotoSansThai_500Medium,
  "Thai-semibold": NotoSansThai_600SemiBold,
  "Thai-bold": NotoSansThai_700Bold,
}

/** Leaves out the baht sign, which Inter has. */
const THAI_LETTER = /[\u0E01-\u0E3A\u0E40-\u0E5B]/

/** Browsers fall back letter by letter; phones take one family for a text. */
export function fontFor(text: string, weight: Weight): string {
  if (Platform.OS === "web")
    return `Inter-${weight}, Thai-${weight}, sans-serif`
  return `${THAI_LETTER.test(text) ? "Thai" : "Inter"}-${weight}`
}
