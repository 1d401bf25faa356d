// Signing out works offline. The token then waits in the keychain, for this use alone.
import { toFailure } from "./failure"
import { serverAddress } from "./server-address"
import { sessionApi } from "./session"
import { tokenStorage } from "./token-storage"

const KEY = "ending-session"
const RETRY_MS = 3000

type Ending = { server: string; token: string }

async function tryToEnd(ending: Ending): Promise<void> {
  const ended =
    ending.server === serverAddress() &&
    (await sessionApi.close(ending.token).then(
      () => true,
      (error) => toFailure(error).status === 401,
    ))
  if (ended) await tokenStorage.removeItem(KEY)
  else setTimeout(() => void tryToEnd(ending), RETRY_MS)
}

/** Ends a session now, or as soon as its server can be reached. */
export async function endOnServer(token: string): Promise<void> {
  const ending = { server: serverAddress(), token }
  await tokenStorage
    .setItem(KEY, JSON.stringify(ending))
    .finally(() => tryToEnd(ending))
}

export async function resumeEnding(): Promise<void> {
  const stored = await tokenStorage.getItem(KEY)
  if (stored) await tryToEnd(JSON.parse(stored))
}
