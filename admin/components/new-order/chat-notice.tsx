import { type ComponentProps, type ReactNode, useState } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { usePastesRead } from "@/queries/chat"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { toldOf, topicNames } from "@/store/details"
import { awaitsReading, type Draft } from "@/store/draft"
import { methodKinds } from "@/store/methods"
import { ChatSheet } from "./chat-sheet"

type Look = Pick<ComponentProps<typeof Notice>, "kind" | "message">

function summaryOf(draft: Draft): Look {
  const { heard } = draft
  if (!heard || awaitsReading(draft)) {
    return { kind: "info", message: t("wizard.reading") }
  }
  const ordered =
    heard.choices[0] ?? heard.goods.some(({ quotes }) => quotes[0])
  const found = [
    ...(ordered ? ["goods" as const] : []),
    ...topicNames.filter((topic) => toldOf(draft, topic)),
    ...methodKinds.filter((kind) => heard[`${kind}_method_id`]),
  ]
    .map((part) => t(`wizard.found_${part}`))
    .join(", ")
  if (found) return { kind: "info", message: t("wizard.fromChat", { found }) }
  return [...heard.used, ...heard.unread, ...heard.goods].length > 0
    ? { kind: "info", message: t("wizard.messageRead") }
    : { kind: "warning", message: t("wizard.nothingFound") }
}

/** Says what the pastes gave, or why they are not read yet, and opens them. */
export function ChatNotice({ className }: { className?: string }): ReactNode {
  const { id } = useDraftHandle()
  const { error, isPaused, isFetching, refetch } = usePastesRead(id)
  const pasted = useDraft((draft) => draft.pastes.length > 0)
  const summary = useDraft(summaryOf)
  const [open, setOpen] = useState(false)
  if (!pasted) return null
  const failure = !isFetching && !isPaused && error
  const waiting: Look = {
    kind: "warning",
    message: t(isPaused ? "wizard.readOnceBack" : "wizard.notReadYet"),
  }
  return (
    <>
      <Notice
        {...(isPaused || failure ? waiting : summary)}
        icon="chatbubble-ellipses-outline"
        action={{ label: t("wizard.seeChat"), onPress: () => setOpen(true) }}
        className={className}
      />
      {failure && (
        <Notice
          kind="danger"
          message={failure.message}
          action={{ label: t("common.retry"), onPress: refetch }}
          className={className}
        />
      )}
      {open && <ChatSheet onClose={() => setOpen(false)} />}
    </>
  )
}
