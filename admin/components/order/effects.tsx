import {
  type Deed,
  type Outcome,
  outcomeOf,
} from "@chat-orders/common/rules/order-outcome"
import type { MovementKind } from "@chat-orders/common/rules/stock"
import type { Order } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"

export type Money = (minor: number) => string

/** How an order's write-off changed. Below zero it is a surplus that the shop keeps. */
export function writeOffWords(
  before: number,
  after: number,
  money: Money,
): string | undefined {
  if (after === before) return undefined
  const amount = money(Math.abs(after - before))
  if (after > Math.max(0, before)) return t("order.writtenOff", { amount })
  if (after < Math.min(0, before)) return t("order.surplusKept", { amount })
  return t("order.writeOffReversed", { amount })
}

function paidWords(
  change: number,
  { move }: Deed,
  money: Money,
): string | undefined {
  if (change === 0) return undefined
  const amount = money(Math.abs(change))
  if (change > 0) return t("order.effect.received", { amount })
  return move === "refunded"
    ? t("order.effect.givenBack", { amount })
    : t("order.effect.notReceived", { amount })
}

function balanceWords(balance: number, money: Money): string {
  if (balance === 0) return t("order.effect.even")
  const amount = money(Math.abs(balance))
  return t(balance > 0 ? "order.effect.owesUs" : "order.effect.weOwe", {
    amount,
  })
}

const STOCK_WORDS: Partial<
  Record<MovementKind, "sold" | "reserved" | "gone" | "onSale">
> = {
  sell: "sold",
  unsell: "reserved",
  dispatch: "gone",
  release: "onSale",
  unpack: "onSale",
  return: "onSale",
}

/** Where the units end up. */
function stockWords({ stock }: Outcome): string {
  const last = stock.at(-1)
  const words = last && STOCK_WORDS[last.kind]
  if (!words) return t("order.effect.sameStock")
  const count = last.lines.reduce((sum, { qty }) => sum + qty, 0)
  return t(`order.effect.${words}`, { count })
}

type EffectProps = { icon: IconName; lines: (string | false | undefined)[] }

function Effect({ icon, lines }: EffectProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} tone="muted-strong" />
      <Text variant="caption" weight="medium" tone="body" className="flex-1">
        {lines.filter(Boolean).join("\n")}
      </Text>
    </View>
  )
}

/** What a move will do to money and stock, by the rule that the server applies. */
export function Effects({
  order,
  deed,
}: {
  order: Order
  deed: Deed
}): ReactNode {
  const { money } = useDisplay()
  const after = outcomeOf(order, deed)
  return (
    <View testID="effects" className="gap-2 rounded-lg bg-inset p-3">
      <Effect
        icon="cash-outline"
        lines={[
          paidWords(after.paid_minor - order.paid_minor, deed, money),
          writeOffWords(
            order.written_off_minor,
            after.written_off_minor,
            money,
          ),
          balanceWords(after.balance_minor, money),
          after.waiting_notices > 0 &&
            t("order.effect.slipsWait", { count: after.waiting_notices }),
        ]}
      />
      <Effect icon="cube-outline" lines={[stockWords(after)]} />
    </View>
  )
}
