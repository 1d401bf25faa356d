import type { ReactNode } from "react"
import { t } from "@/lib/i18n"
import { Button } from "./button"
import { Sheet } from "./sheet"
import { Text } from "./text"

type ConfirmSheetProps = {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
  busy?: boolean
  onConfirm: () => void
  onClose: () => void
  children?: ReactNode
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t("common.cancel"),
  danger,
  busy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            look={danger ? "danger" : "filled"}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button look="outlined" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      {Boolean(message) && <Text tone="body">{message}</Text>}
      {children}
    </Sheet>
  )
}
