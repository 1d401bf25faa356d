import { type ReactNode, useState } from "react"
import { useShallow } from "zustand/react/shallow"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useMember } from "@/providers/member"
import { discardUnreadable, unreadableIds, useDrafts } from "@/store/drafts"

/** Tells of stored drafts that this release cannot open, until they are discarded. */
export function UnreadableDrafts(): ReactNode {
  const member = useMember()
  const ids = useDrafts(useShallow((state) => unreadableIds(state, member.id)))
  const [asking, setAsking] = useState(false)
  const count = ids.length
  if (count === 0) return null

  function handleDiscard(): void {
    setAsking(false)
    void discardUnreadable(ids)
  }

  return (
    <>
      <Notice
        message={t("wizard.unreadable", { count })}
        action={{ label: t("common.discard"), onPress: () => setAsking(true) }}
        className="mb-3"
      />
      {asking && (
        <ConfirmSheet
          danger
          title={t("wizard.discardUnreadable", { count })}
          message={t("wizard.discardForGood")}
          confirmLabel={t("common.discard")}
          onConfirm={handleDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
