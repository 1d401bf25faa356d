import type {
  Profile,
  Session,
  SignInInput,
} from "@chat-orders/common/schemas/account"
import { replaceEqualDeep } from "@tanstack/react-query"
import { create } from "zustand"
import { setBearer } from "@/services/client"
import { type CallFailure, toFailure } from "@/services/failure"
import { chooseServer, restoreServerAddress } from "@/services/server-address"
import { sessionApi } from "@/services/session"
import {
  eraseSession,
  loadProfile,
  loadToken,
  storeSession,
} from "@/services/session-storage"
import { endOnServer, resumeEnding } from "@/services/sign-out"
import { eraseDraftsOf } from "@/store/drafts"
import { eraseStoredCache } from "./stored-cache"

type SessionState = {
  /** False until the stored session has been read. */
  restored: boolean
  session: Session | null
  /** Whose session the server ended, to greet them on Sign in. */
  ended: { email: string; removed: boolean } | null
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  ended: null,
}))

function enter(session: Session): void {
  setBearer({
    token: session.token,
    onExpired: (refusal) => void expire(refusal),
  })
  useSession.setState({ session, ended: null })
}

/** Drafts are left alone: they are kept per member, and wait for their return. */
async function leave(ended: SessionState["ended"]): Promise<void> {
  setBearer(null)
  useSession.setState({ session: null, ended })
  await Promise.all([eraseSession(), eraseStoredCache()])
}

/** Drafts hold customers' details, which must not leave the shop with a member. */
async function eraseIfRemoved({ body }: CallFailure): Promise<void> {
  if (body.removed_members) await eraseDraftsOf(body.removed_members)
}

async function expire(refusal: CallFailure): Promise<void> {
  const email = useSession.getState().session?.member.email ?? ""
  const removed = Boolean(refusal.body.removed_members)
  await Promise.all([leave({ email, removed }), eraseIfRemoved(refusal)])
}

async function resumeSession(): Promise<void> {
  const token = await loadToken()
  if (!token) return
  const profile = await loadProfile()
  if (profile) return enter({ ...profile, token })
  // An upgrade that changes the profile's shape signs nobody out.
  setBearer({ token, onExpired: (refusal) => void expire(refusal) })
  await adoptSession({ ...(await sessionApi.profile()), token })
}

export async function restoreSession(): Promise<void> {
  await restoreServerAddress()
  resumeEnding().catch(() => undefined)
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
  try {
    await adoptSession(await sessionApi.open(credentials))
  } catch (error) {
    await eraseIfRemoved(toFailure(error))
    throw error
  }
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
  let refusal: CallFailure | undefined
  setBearer({ token: session.token, onExpired: (met) => (refusal = met) })
  try {
    await adoptSession(await open())
  } catch (error) {
    if (refusal) await expire(refusal)
    else if (useSession.getState().session) enter(session)
    throw error
  }
}

export async function signOut(): Promise<void> {
  const { session } = useSession.getState()
  if (session) void endOnServer(session.token)
  await leave(null)
}
