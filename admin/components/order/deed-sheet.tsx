import type { Order } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { Button } from "@/components/ui/button"
import { WriteNotice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { useArmed } from "@/lib/armed"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import type { StaffDeed } from "@/services/orders"
import { Effects } from "./effects"
import { type OnMoved, useMove } from "./use-move"

/**
 * A sheet keeps `order` as it was when opened. If that has changed by the time
 * staff answer, its revision is stale and the server refuses the move.
 */
export type OrderSheetProps = { order: Order; onClose: () => void }

type DeedSheetProps = OrderSheetProps & {
  title: string
  submitLabel?: string
  /** Makes the button red, and adds this one to back out. */
  keepLabel?: string
  /** The move as the sheet now stands. Undefined while it is incomplete. */
  deed: StaffDeed | undefined
  /** It must pass its checks first, and is not closed without asking. */
  form?: {
    handleSubmit: (onValid: () => void) => () => Promise<unknown>
    formState: { isDirty: boolean }
  }
  onDone?: OnMoved
  /** As a function, it is given the submit, for a field's Enter key. */
  children?: ReactNode | ((submit: () => void) => ReactNode)
}

const announce: OnMoved = (_, { move }) => showToast(t(`order.done.${move}`))

/** Says what a move will do, and then makes it. */
export function DeedSheet({
  order,
  title,
  submitLabel = title,
  keepLabel,
  deed,
  form,
  onDone = announce,
  onClose,
  children,
}: DeedSheetProps): ReactNode {
  const move = useMove(order, onDone, onClose)
  const armed = useArmed()
  const send = (): void => deed && move.run(deed)
  const submit = form ? () => void form.handleSubmit(send)() : send

  return (
    <Sheet
      title={title}
      dirty={form?.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={move} onRetry={submit} />
          <Button
            look={keepLabel ? "danger" : "filled"}
            label={submitLabel}
            busy={move.pending}
            disabled={!armed || !(deed ?? form)}
            onPress={submit}
          />
          {keepLabel && (
            <Button look="outlined" label={keepLabel} onPress={onClose} />
          )}
        </>
      }
    >
      {typeof children === "function" ? children(submit) : children}
      {deed && <Effects order={order} deed={deed} />}
    </Sheet>
  )
}
