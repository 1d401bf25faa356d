import { CommonActions, useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { useTakeChat } from "@/components/new-order/use-take-chat"
import { dropShared } from "@/providers/inbox"
import type { Draft } from "@/store/draft"
import { keptDrafts, useDrafts } from "@/store/drafts"
import { pasteProblem } from "@/store/paste"

export type SharedChat = { id: string; text: string }

/** A draft whose order may have been placed takes nothing until that is known. */
export function draftsOpenToChat(
  state: ReturnType<typeof useDrafts.getState>,
  memberId: string,
): Draft[] {
  return keptDrafts(state, memberId).filter((draft) => !draft.unanswered)
}

/** Opens a shared chat as a paste, in the draft `into` or else in a new one. */
export function useSharedChat(): (chat: SharedChat, into?: Draft) => void {
  const navigation = useNavigation()
  const takeChat = useTakeChat()
  return useCallback(
    ({ id, text }, into) => {
      takeChat(text, into?.id)
      // The draft has said why it will not take it, so it goes on waiting.
      if (into && pasteProblem(into, text.trim())) return
      if (into) navigation.navigate("NewOrderReading", { draft: into.id })
      // Steps that were open close. Their drafts are kept, and other forms stay.
      navigation.dispatch((state) => {
        const routes = state.routes.filter(
          ({ name }, at) =>
            at === state.index || !/^(NewOrder|Shared)/.test(name),
        )
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        })
      })
      dropShared(id)
    },
    [navigation, takeChat],
  )
}
