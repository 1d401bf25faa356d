import { Stack } from "expo-router"
import type { ReactNode } from "react"
import { MemberProvider } from "@/providers/member"
import { useSession } from "@/providers/session"

/** A screen opened by its link still has the tabs to go back to. */
export const unstable_settings = { anchor: "(tabs)" }

/** Every route in this folder needs a session. */
export default function MemberStack(): ReactNode {
  const session = useSession((state) => state.session)
  if (!session) return null
  return (
    <MemberProvider session={session}>
      <Stack screenOptions={{ headerShown: false }} />
    </MemberProvider>
  )
}
