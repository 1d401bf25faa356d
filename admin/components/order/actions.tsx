import { canMove, type OrderMove } from "@chat-orders/common/rules/order-moves"
import {
  mayUndo,
  undoablePayment,
} from "@chat-orders/common/rules/order-outcome"
import type { Member } from "@chat-orders/common/schemas/account"
import type { Order } from "@chat-orders/common/schemas/order"
import type { ComponentProps, ComponentType, ReactNode } from "react"
import { View } from "react-native"
import { OneLabelSheet } from "@/components/packing/label-sheet"
import { Button } from "@/components/ui/button"
import { Icon, type IconName } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useMember } from "@/providers/member"
import { TILE } from "./band"
import { correctionLabel, CorrectionSheet } from "./correction-sheet"
import type { OrderSheetProps } from "./deed-sheet"
import { EnterTransferSheet } from "./enter-transfer-sheet"
import { CancelSheet, ReturnSheet, shipLabel, ShipSheet } from "./goods-sheets"
import {
  CollectSheet,
  RefundSheet,
  SettleSheet,
  UndoSheet,
} from "./money-sheets"

type Action = {
  icon: IconName
  label: (order: Order) => string
  allowed: (order: Order, member: Member) => boolean
  Sheet: ComponentType<OrderSheetProps>
}

function can(move: OrderMove): Action["allowed"] {
  return (order) => canMove(order, move)
}

function canUndo(order: Order, member: Member): boolean {
  const payment = canMove(order, "payment_undone") && undoablePayment(order)
  return payment ? mayUndo(payment, member) : false
}

/** These move an order on, and show at its top whenever they are allowed. */
export const LEADING_ACTIONS = ["ship", "collect"] as const

const RARE_ACTIONS = [
  "printLabel",
  "enterSlip",
  "correct",
  "undo",
  "refund",
  "takeBack",
  "settle",
  "cancel",
] as const

export type ActionName = (typeof LEADING_ACTIONS | typeof RARE_ACTIONS)[number]

const ACTIONS: Record<ActionName, Action> = {
  ship: {
    icon: "cube-outline",
    label: shipLabel,
    allowed: can("shipped"),
    Sheet: ShipSheet,
  },
  collect: {
    icon: "cash-outline",
    label: () => t("order.collect"),
    allowed: can("collected"),
    Sheet: CollectSheet,
  },
  printLabel: {
    icon: "print-outline",
    label: () => t("orders.printLabels", { count: 1 }),
    allowed: can("shipped"),
    Sheet: OneLabelSheet,
  },
  enterSlip: {
    icon: "receipt-outline",
    label: () => t("order.enterSlip"),
    allowed: can("transfer_reported"),
    Sheet: EnterTransferSheet,
  },
  correct: {
    icon: "create-outline",
    label: correctionLabel,
    allowed: can("corrected"),
    Sheet: CorrectionSheet,
  },
  undo: {
    icon: "arrow-undo-outline",
    label: () => t("order.undoPayment"),
    allowed: canUndo,
    Sheet: UndoSheet,
  },
  refund: {
    icon: "wallet-outline",
    label: () => t("order.refund"),
    allowed: can("refunded"),
    Sheet: RefundSheet,
  },
  takeBack: {
    icon: "return-down-back-outline",
    label: () => t("order.takeBack"),
    allowed: can("returned"),
    Sheet: ReturnSheet,
  },
  settle: {
    icon: "checkmark-done-outline",
    label: () => t("order.settle"),
    allowed: can("settled"),
    Sheet: SettleSheet,
  },
  cancel: {
    icon: "close-circle-outline",
    label: () => t("order.cancel"),
    allowed: can("cancelled"),
    Sheet: CancelSheet,
  },
}

export function ActionSheet({
  name,
  ...props
}: OrderSheetProps & { name: ActionName }): ReactNode {
  const { Sheet } = ACTIONS[name]
  return <Sheet {...props} />
}

export type ActionProps = {
  order: Order
  onAction: (name: ActionName) => void
}

type ActionButtonProps = ActionProps & { name: ActionName } & Pick<
    ComponentProps<typeof Button>,
    "look" | "compact" | "className"
  >

/** Nothing, where the order or the member's role does not allow the action. */
export function ActionButton({
  name,
  order,
  onAction,
  ...look
}: ActionButtonProps): ReactNode {
  const member = useMember()
  const { icon, label, allowed } = ACTIONS[name]
  if (!allowed(order, member)) return null
  return (
    <Button
      icon={icon}
      label={label(order)}
      onPress={() => onAction(name)}
      {...look}
    />
  )
}

type MoreButtonProps = { open: boolean; onPress: () => void }

export function MoreButton({ open, onPress }: MoreButtonProps): ReactNode {
  return (
    <Tappable
      label={t("order.more")}
      aria-expanded={open}
      onPress={onPress}
      className="flex-row items-center gap-1 pl-2 pr-1"
    >
      <Text variant="row" tone="action">
        {t("order.more")}
      </Text>
      <Icon name={open ? "chevron-up" : "chevron-down"} tone="action" />
    </Tappable>
  )
}

/** It unfolds in the header, since each action opens a sheet and iOS shows one at a time. */
export function MoreActions(props: ActionProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={t("order.more")}
      className="flex-row flex-wrap gap-2 px-4 pb-4"
    >
      {RARE_ACTIONS.map((name) => (
        <ActionButton
          key={name}
          compact
          name={name}
          look={name === "cancel" ? "danger" : "outlined"}
          className={TILE}
          {...props}
        />
      ))}
    </View>
  )
}
