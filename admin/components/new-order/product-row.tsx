import { limits } from "@chat-orders/common/rules/limits"
import { memo, type ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { t } from "@/lib/i18n"
import { showProblem } from "@/lib/toast"
import { useDisplay } from "@/providers/member"
import {
  hasRoomFor,
  isShort,
  labelOf,
  lineFor,
  mostOf,
  setQuantity,
} from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Offer } from "@/store/draft"
import { LineOrigin } from "./line-origin"
import { Stepper } from "./stepper"

export function stockWords({ available }: Offer, short = false): string {
  if (available === 0) return t("wizard.outOfStock")
  return t(short ? "wizard.onlyLeft" : "wizard.available", { left: available })
}

const LOOKS = {
  short: "border-danger bg-danger-tint",
  chosen: "border-action bg-card",
  soldOut: "border-rule bg-inset",
  idle: "border-rule bg-card",
}

type ProductRowProps = Offer & { onShowHolds: (offer: Offer) => void }

/** It watches only its own line, so a tap on it draws no other row. */
export const ProductRow = memo(function ProductRow({
  onShowHolds,
  ...listed
}: ProductRowProps): ReactNode {
  const { read, change } = useDraftHandle()
  const { money } = useDisplay()
  const line = useDraft((draft) => lineFor(draft, listed.product_id))
  const offer = line ?? listed
  const label = labelOf(offer)
  const short = line !== undefined && isShort(line)
  const soldOut = !line && offer.available === 0
  const look = short ? "short" : line ? "chosen" : soldOut ? "soldOut" : "idle"

  function handleChange(wanted: number): void {
    if (wanted > 0 && !hasRoomFor(read(), offer)) {
      return showProblem(t("wizard.full", { label, most: limits.orderLines }))
    }
    if (!short && wanted > mostOf(offer)) {
      showProblem(t("wizard.atMost", { most: mostOf(offer) }))
    }
    void change((draft) => setQuantity(draft, offer, wanted))
  }

  return (
    <View
      role="group"
      aria-label={label}
      testID={short ? "short-line" : undefined}
      className={`flex-row items-center gap-3 rounded-lg border py-2 pl-3 pr-2 ${LOOKS[look]}`}
    >
      <View className={soldOut ? "opacity-40" : "opacity-100"}>
        <Thumbnail url={offer.image_url} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2 pr-1">
          <Text
            variant="row"
            tone={soldOut ? "muted-strong" : "ink"}
            numberOfLines={2}
            className="shrink"
          >
            {offer.name}
          </Text>
          {offer.variant !== null && (
            <Text variant="caption" tone="muted-strong" className="shrink">
              {offer.variant}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-1">
          <View className="grow">
            <Text
              variant="caption"
              weight="semibold"
              tone={soldOut ? "muted-strong" : "ink"}
            >
              {money(offer.unit_price_minor)}
            </Text>
            <Text
              variant="caption"
              weight={short ? "semibold" : "regular"}
              tone={short ? "danger" : "muted-strong"}
            >
              {stockWords(offer, short)}
            </Text>
          </View>
          {!soldOut && (
            <Stepper
              label={label}
              qty={line?.qty ?? 0}
              most={mostOf(offer)}
              onChange={handleChange}
            />
          )}
          {soldOut && offer.held_by_others > 0 && (
            <Button
              compact
              look="plain"
              icon="time-outline"
              label={t("wizard.held", { held: offer.held_by_others })}
              spokenLabel={`${t("wizard.held", { held: offer.held_by_others })}, ${label}`}
              onPress={() => onShowHolds(offer)}
            />
          )}
        </View>
        <LineOrigin productId={offer.product_id} />
      </View>
    </View>
  )
})
