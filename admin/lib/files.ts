import { getDocumentAsync } from "expo-document-picker"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from "expo-image-picker"
import { filePart } from "./file-part"
import { t } from "./i18n"
import type { PickedFile } from "./picked-file"
import { showProblem } from "./toast"

/** Enough to read a slip's small print and its QR. */
const UPLOAD_EDGE = 2000

/** A copy whose longer side is at most `edge` pixels. */
export async function shrinkPicture(
  uri: string,
  edge: number,
  format = SaveFormat.JPEG,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  const { width, height } = await context.renderAsync()
  if (Math.max(width, height) > edge) {
    context.resize(width > height ? { width: edge } : { height: edge })
  }
  const image = await context.renderAsync()
  return (await image.saveAsync({ format, compress: 0.85 })).uri
}

/** Any picture that the device can read, in a size and format that the server takes. */
export async function readyToUpload(
  uri: string,
  format = SaveFormat.JPEG,
): Promise<PickedFile> {
  return {
    uri: await shrinkPicture(uri, UPLOAD_EDGE, format),
    name: `picture.${format}`,
    type: `image/${format}`,
  }
}

/**
 * A picture from the library, shrunk for upload, or null where none was chosen.
 * `keepTransparency` leaves a PNG a PNG.
 */
export async function pickPicture({
  keepTransparency = false,
} = {}): Promise<PickedFile | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      // Whatever its docs say, iOS otherwise hands over the HDR HEIC as it is.
      preferredAssetRepresentationMode: Representation.Compatible,
    })
    const asset = assets?.[0]
    if (!asset) return null
    const format =
      keepTransparency && asset.mimeType === "image/png"
        ? SaveFormat.PNG
        : SaveFormat.JPEG
    return await readyToUpload(asset.uri, format)
  } catch {
    showProblem(t("common.unreadablePicture"))
    return null
  }
}

/** Any file, or null where none was chosen. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0]
  if (!asset) return null
  const { uri, name, size, mimeType } = asset
  return { uri, name, size, type: mimeType || "application/octet-stream" }
}

/** A multipart body. Null and undefined parts are left out. */
export async function multipart(
  parts: Record<string, string | PickedFile | null | undefined>,
): Promise<FormData> {
  const form = new FormData()
  for (const [name, part] of Object.entries(parts)) {
    if (typeof part === "string") form.append(name, part)
    else if (part) form.append(name, await filePart(part))
  }
  return form
}
