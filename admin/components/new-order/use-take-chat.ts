import { useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { t } from "@/lib/i18n"
import { randomKey } from "@/lib/random-key"
import { showProblem } from "@/lib/toast"
import { useProfile } from "@/providers/member"
import { blankDraft } from "@/store/draft"
import { changeDraft, keptDrafts, putDraft, useDrafts } from "@/store/drafts"
import { addPaste, pasteProblem } from "@/store/paste"

/**
 * Takes chat text into the draft `into`. Without one it starts a draft, or finds
 * the one that began with this text, and opens it at its first question.
 */
export function useTakeChat(): (chat: string, into?: string) => void {
  const navigation = useNavigation()
  const { member, shop } = useProfile()
  return useCallback(
    (chat, into = "") => {
      const text = chat.trim()
      const state = useDrafts.getState()
      const open = state.drafts[into]
      if (!text) return
      if (open && !open.closed) {
        const problem = pasteProblem(open, text)
        if (problem) return showProblem(t(`wizard.${problem}`))
        return void changeDraft(into, (draft) => addPaste(draft, text))
      }
      const begun = keptDrafts(state, member.id).find(
        // Two customers may send the same short message, so one that has gone further is left alone.
        ({ express, pastes, typed }) =>
          express &&
          pastes.join("\n") === text &&
          Object.keys(typed).length === 0,
      )
      const draft = begun ?? {
        ...addPaste(blankDraft(randomKey(), member.id, shop.country), text),
        express: true,
        touched_at: new Date().toISOString(),
      }
      void putDraft(draft)
      navigation.navigate("NewOrderReading", { draft: draft.id })
    },
    [navigation, member.id, shop.country],
  )
}
