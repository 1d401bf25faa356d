import { displayMoney } from "@chat-orders/common/rules/money"
import { displayPhone } from "@chat-orders/common/rules/phone"
import type {
  Member,
  Profile,
  Session,
} from "@chat-orders/common/schemas/account"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { displayMoment } from "@chat-orders/common/words/moments"
import { useQuery } from "@tanstack/react-query"
import { createContext, type ReactNode, use, useMemo } from "react"
import { language } from "@/lib/i18n"
import { sessionApi } from "@/services/session"
import { useLiveUpdates } from "./live-updates"
import { MemberCache } from "./member-cache"
import { useConnectionWatch } from "./online"
import { adoptProfile } from "./session"

const ProfileContext = createContext<Profile | null>(null)

async function refreshProfile(): Promise<Profile> {
  const profile = await sessionApi.profile()
  await adoptProfile(profile)
  return profile
}

function KeepCurrent({ token }: { token: string }): null {
  useConnectionWatch()
  useLiveUpdates(token)
  useQuery({
    queryKey: ["settings", "profile"],
    queryFn: refreshProfile,
    meta: { transient: true },
  })
  return null
}

type MemberProviderProps = { session: Session; children: ReactNode }

/** All that a signed-in screen relies on: profile, cache, connection, live updates. */
export function MemberProvider({
  session,
  children,
}: MemberProviderProps): ReactNode {
  return (
    <MemberCache key={session.member.id} memberId={session.member.id}>
      <KeepCurrent token={session.token} />
      <ProfileContext value={session}>{children}</ProfileContext>
    </MemberCache>
  )
}

export function useProfile(): Profile {
  const profile = use(ProfileContext)
  if (!profile) throw new Error("This screen needs a session")
  return profile
}

export function useMember(): Member {
  return useProfile().member
}

export function useShop(): Shop {
  return useProfile().shop
}

type Display = {
  money: (minor: number) => string
  moment: (moment: string) => string
  phone: (e164: string) => string
}

/** Values as this shop reads them: its currency, clock and country. */
export function useDisplay(): Display {
  const { currency, time_zone, country } = useShop()
  return useMemo(
    () => ({
      money: (minor) => displayMoney(minor, currency),
      moment: (moment) => displayMoment(moment, language, time_zone),
      phone: (e164) => displayPhone(e164, country),
    }),
    [currency, time_zone, country],
  )
}
