import {
  type Profile,
  profileSchema,
  type Session,
} from "@chat-orders/common/schemas/account"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { tokenStorage } from "./token-storage"

const TOKEN_KEY = "session-token"
const PROFILE_KEY = "session-profile"

export function loadToken(): Promise<string | null> {
  return tokenStorage.getItem(TOKEN_KEY)
}

/** Null also where an older release stored it in another shape. */
export async function loadProfile(): Promise<Profile | null> {
  const profile = JSON.parse((await AsyncStorage.getItem(PROFILE_KEY)) ?? "{}")
  return profileSchema.safeParse(profile).data ?? null
}

/** The profile is kept too, so that the app opens without a connection. */
export async function storeSession({
  token,
  ...profile
}: Session): Promise<void> {
  await Promise.all([
    tokenStorage.setItem(TOKEN_KEY, token),
    AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile)),
  ])
}

export async function eraseSession(): Promise<void> {
  await Promise.all([
    tokenStorage.removeItem(TOKEN_KEY),
    AsyncStorage.removeItem(PROFILE_KEY),
  ])
}
