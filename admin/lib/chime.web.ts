import { Asset } from "expo-asset"
import chime from "@/assets/chime.wav"

/** A browser refuses until the page has been touched. expo-audio would leave that uncaught. */
export function playChime(): Promise<void> {
  return new Audio(Asset.fromModule(chime).uri).play()
}
