import { Directory, File, Paths } from "expo-file-system"
import {
  clearSharedPayloads,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing"
import { AppState, Linking } from "react-native"
import { readyToUpload } from "./files"
import { t } from "./i18n"
import {
  INBOX,
  isSharedText,
  nameForShared,
  type SharedItem,
} from "./shared-item"
import { showProblem } from "./toast"

const inbox = new Directory(Paths.document, INBOX)

/** Not the resolved ones, for which the library would fetch any link that is shared. */
function handedOver(): SharePayload[] {
  try {
    return getSharedPayloads()
  } catch {
    // Expo Go on iOS has no app group to read from.
    return []
  }
}

async function keep(payloads: SharePayload[]): Promise<void> {
  const valuesOf = (...types: string[]): string[] =>
    payloads
      .filter(({ shareType }) => types.includes(shareType))
      .map(({ value }) => value)
  const text = valuesOf("text", "url").join("\n")
  if (text.trim()) {
    const file = new File(inbox, nameForShared("text"))
    file.create()
    file.write(text)
  }
  for (const uri of valuesOf("image")) {
    const kept = new File(inbox, nameForShared("picture"))
    await readyToUpload(uri)
      .then((picture) => new File(picture.uri).move(kept))
      .catch(() => showProblem(t("common.unreadablePicture")))
  }
}

/**
 * All that waits. The library holds only the latest share, and on Android only
 * in memory, so that is first copied out. Calls must not overlap.
 */
export async function readShared(): Promise<SharedItem[]> {
  inbox.create({ idempotent: true })
  const payloads = handedOver()
  if (payloads.length > 0) {
    await keep(payloads)
    const replaced = JSON.stringify(handedOver()) !== JSON.stringify(payloads)
    if (!replaced) clearSharedPayloads()
  }
  return inbox
    .list()
    .map(({ name, uri }) =>
      isSharedText(name)
        ? { id: name, text: new File(uri).textSync() }
        : { id: name, picture: { uri, name, type: "image/jpeg" } },
    )
}

export async function eraseShared(id: string): Promise<void> {
  const file = new File(inbox, id)
  if (file.exists) file.delete()
}

/** A share opens a link. Android sends it with no change of state if the app is in front. */
export function watchShared(onArrival: () => void): () => void {
  const listeners = [
    Linking.addEventListener("url", onArrival),
    AppState.addEventListener("change", (state) => {
      if (state === "active") onArrival()
    }),
  ]
  return () => listeners.forEach((listener) => listener.remove())
}
