import { Share } from "react-native"

/** In `message`, since Android ignores `url`. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: url })
}
