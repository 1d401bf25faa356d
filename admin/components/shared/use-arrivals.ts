import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useInbox } from "@/providers/inbox"
import { useMember } from "@/providers/member"
import { useDrafts, useDraftsLoaded } from "@/store/drafts"
import { draftsOpenToChat, useSharedChat } from "./use-shared-chat"

/** Opens what was last shared, once. A chat asks nothing where no draft could take it. */
export function useArrivals(): void {
  const navigation = useNavigation()
  const member = useMember()
  const openChat = useSharedChat()
  const latest = useInbox(({ items }) => items[0])
  const ready = useDraftsLoaded()

  useEffect(() => {
    if (!ready || !latest || latest.id <= useInbox.getState().openedUpTo) return
    useInbox.setState({ openedUpTo: latest.id })
    const drafts = draftsOpenToChat(useDrafts.getState(), member.id)
    if ("text" in latest && drafts.length === 0) openChat(latest)
    else navigation.navigate("Shared", { item: latest.id })
  }, [ready, latest, member.id, navigation, openChat])
}
