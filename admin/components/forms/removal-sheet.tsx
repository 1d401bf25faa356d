import type { ReactNode } from "react"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { WriteNotice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import type { Write } from "@/queries/write"

type RemovalSheetProps = {
  title: string
  message: string
  confirmLabel?: string
  /** An `inline` write, run with `id`. */
  write: Write<string>
  id: string
  onClose: () => void
}

/** Asks before something is removed for good. */
export function RemovalSheet({
  confirmLabel = t("common.delete"),
  write,
  id,
  onClose,
  ...words
}: RemovalSheetProps): ReactNode {
  return (
    <ConfirmSheet
      danger
      {...words}
      confirmLabel={confirmLabel}
      busy={write.pending}
      onConfirm={() => write.run(id)}
      onClose={() => {
        write.reset()
        onClose()
      }}
    >
      <WriteNotice write={write} />
    </ConfirmSheet>
  )
}
