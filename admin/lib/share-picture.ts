import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

/** Offers a PNG, given as a data URI, to the phone's share sheet. */
export async function sharePicture(
  dataUri: string,
  name: string,
): Promise<void> {
  const file = new File(Paths.cache, name)
  const base64 = dataUri.slice(dataUri.indexOf(",") + 1)
  file.create({ overwrite: true })
  file.write(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)))
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" })
}
