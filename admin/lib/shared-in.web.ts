// The service worker puts what is shared in a cache, and then opens the app.
import { readyToUpload } from "./files"
import { t } from "./i18n"
import { INBOX, isSharedText, type SharedItem } from "./shared-item"
import { showProblem } from "./toast"

async function itemIn(inbox: Cache, key: Request): Promise<SharedItem[]> {
  const id = key.url.slice(key.url.lastIndexOf("/") + 1)
  const kept = await inbox.match(key)
  if (!kept) return []
  if (isSharedText(id)) return [{ id, text: await kept.text() }]
  const uri = URL.createObjectURL(await kept.blob())
  try {
    return [{ id, picture: await readyToUpload(uri) }]
  } catch {
    showProblem(t("common.unreadablePicture"))
    await eraseShared(id)
    return []
  } finally {
    URL.revokeObjectURL(uri)
  }
}

export async function readShared(): Promise<SharedItem[]> {
  // Browsers withhold `caches` over plain http.
  if (!(await window.caches?.has(INBOX))) return []
  const inbox = await caches.open(INBOX)
  const keys = await inbox.keys()
  return (await Promise.all(keys.map((key) => itemIn(inbox, key)))).flat()
}

export async function eraseShared(id: string): Promise<void> {
  const inbox = await caches.open(INBOX)
  await inbox.delete(`${process.env.EXPO_BASE_URL}/${id}`)
}

export function watchShared(): () => void {
  return () => undefined
}
