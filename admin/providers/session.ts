import type { Session, SignInInput } from "@chat-orders/common/schemas/account"
import { create } from "zustand"
import { setBearer } from "@/services/client"
import { chooseServer, restoreServerAddress } from "@/services/server-address"
import { sessionApi } from "@/services/session"
import {
  eraseSession,
  loadSession,
  storeSession,
} from "@/services/session-storage"
import { eraseStoredCache } from "./stored-cache"

type SessionState = {
  /** False until the stored session has been read. */
  restored: boolean
  session: Session | null
  /** Whose session the server ended, to greet them on Sign in. */
  expiredEmail: string | null
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  expiredEmail: null,
}))

function enter(session: Session): void {
  setBearer({
    token: session.token,
    onExpired: () => void leave(session.member.email),
  })
  useSession.setState({ session, expiredEmail: null })
}

/** Drafts are left alone: they are kept per member, and wait for their return. */
async function leave(expiredEmail: string | null): Promise<void> {
  setBearer(null)
  useSession.setState({ session: null, expiredEmail })
  await Promise.all([eraseSession(), eraseStoredCache()])
}

export async function restoreSession(): Promise<void> {
  await restoreServerAddress()
  // A keychain restored from another phone's backup cannot be read.
  const session = await loadSession().catch(() => null)
  if (session) enter(session)
  useSession.setState({ restored: true })
}

/** After signing in, and whenever the token or profile changes. */
export async function adoptSession(session: Session): Promise<void> {
  enter(session)
  await storeSession(session)
}

export async function signIn(
  server: string,
  credentials: SignInInput,
): Promise<void> {
  await chooseServer(server)
  await adoptSession(await sessionApi.open(credentials))
}

/** Works offline too; the server then ends the session when it expires. */
export async function signOut(): Promise<void> {
  sessionApi.close().catch(() => undefined)
  await leave(null)
}
