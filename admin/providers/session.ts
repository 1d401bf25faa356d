import type {
  Profile,
  Session,
  SignInInput,
} from "@chat-orders/common/schemas/account"
import { replaceEqualDeep } from "@tanstack/react-query"
import { create } from "zustand"
import { setBearer } from "@/services/client"
import { chooseServer, restoreServerAddress } from "@/services/server-address"
import { sessionApi } from "@/services/session"
import {
  eraseSession,
  loadProfile,
  loadToken,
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

async function resumeSession(): Promise<void> {
  const token = await loadToken()
  if (!token) return
  const profile = await loadProfile()
  if (profile) return enter({ ...profile, token })
  // An upgrade that changes the profile's shape signs nobody out.
  setBearer({ token, onExpired: () => void leave(null) })
  await adoptSession({ ...(await sessionApi.profile()), token })
}

export async function restoreSession(): Promise<void> {
  await restoreServerAddress()
  // Sign in shows where this fails, as with a keychain from another phone's backup.
  await resumeSession().catch(() => undefined)
  useSession.setState({ restored: true })
}

async function adoptSession(session: Session): Promise<void> {
  enter(session)
  await storeSession(session)
}

/** Takes in a change to the shop or member, under the same token. */
export async function adoptProfile(profile: Profile): Promise<void> {
  const { session } = useSession.getState()
  if (session?.member.id !== profile.member.id) return
  const next = replaceEqualDeep(session, { ...session, ...profile })
  if (next === session) return
  useSession.setState({ session: next })
  await storeSession(next)
}

export async function signIn(
  server: string,
  credentials: SignInInput,
): Promise<void> {
  await chooseServer(server)
  await adoptSession(await sessionApi.open(credentials))
}

/**
 * Swaps the session for the one that `open` returns. The server ends the old
 * one before it answers, so a 401 meanwhile counts only if `open` fails.
 */
export async function renewSession(
  open: () => Promise<Session>,
): Promise<void> {
  const { session } = useSession.getState()
  if (!session) return
  let expired = false
  setBearer({ token: session.token, onExpired: () => (expired = true) })
  try {
    await adoptSession(await open())
  } catch (error) {
    if (expired) await leave(session.member.email)
    else if (useSession.getState().session) enter(session)
    throw error
  }
}

/** Works offline too; the server then ends the session when it expires. */
export async function signOut(): Promise<void> {
  sessionApi.close().catch(() => undefined)
  await leave(null)
}
