import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { t } from "@/lib/i18n"
import { ConfirmSheet } from "./confirm-sheet"

/** Asks before its screen is left while `dirty`. */
export function LeaveGuard({ dirty }: { dirty: boolean }): ReactNode {
  const navigation = useNavigation()
  const [held, setHeld] = useState<NavigationAction | null>(null)
  usePreventRemove(dirty, ({ data }) => setHeld(data.action))
  if (!held) return null
  return (
    <ConfirmSheet
      danger
      title={t("common.discardQuestion")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onConfirm={() => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  )
}
