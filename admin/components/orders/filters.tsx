import {
  type OrderStatus,
  orderStatuses,
} from "@chat-orders/common/rules/order-status"
import { statusWords } from "@chat-orders/common/words/order"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Chip, ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Sheet } from "@/components/ui/sheet"
import { language, t } from "@/lib/i18n"
import { useOrderOverview } from "@/queries/orders"
import type { OrderFilter } from "@/services/orders"

const RARE = ["owes_us", "we_owe", "lacks_details"] as const
type Rare = (typeof RARE)[number]

export type ListFilter = OrderStatus | Rare | undefined

function isRare(filter: ListFilter): filter is Rare {
  return RARE.some((flag) => flag === filter)
}

/** A slip can wait in any status, and Payment review finds all that the badge counts. */
export function queryFor(filter: ListFilter): OrderFilter {
  if (filter === "payment_review") return { flag: "slip_waiting" }
  return isRare(filter) ? { flag: filter } : { status: filter }
}

function labelOf(filter: ListFilter): string {
  if (!filter) return t("common.all")
  return isRare(filter)
    ? t(`orders.flag.${filter}`)
    : statusWords[filter][language]
}

type FilterProps = {
  filter: ListFilter
  onChange: (filter: ListFilter) => void
}

/** A rare filter has a chip only while it is chosen, at the start, where it shows. */
export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const slips = useOrderOverview().data?.in_review
  const rare = isRare(filter) ? [filter] : []
  return (
    <View>
      <ScrollView
        key={rare[0]}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChoiceGroup
          label={t("orders.filter")}
          className="flex-row gap-2 px-4 py-1.5"
        >
          {[undefined, ...rare, ...orderStatuses].map((each) => (
            <Chip
              key={each ?? "all"}
              label={
                labelOf(each) +
                (each === "payment_review" && slips ? ` (${slips})` : "")
              }
              chosen={each === filter}
              onPress={() => onChange(each)}
            />
          ))}
        </ChoiceGroup>
      </ScrollView>
    </View>
  )
}

export function MoreFilters({ filter, onChange }: FilterProps): ReactNode {
  const [open, setOpen] = useState(false)
  const title = t("orders.moreFilters")

  function handleChoose(flag: Rare): void {
    setOpen(false)
    onChange(flag)
  }

  return (
    <>
      <IconButton
        icon="filter-outline"
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ChoiceGroup label={title}>
            {RARE.map((flag) => (
              <ChoiceRow
                key={flag}
                label={labelOf(flag)}
                chosen={flag === filter}
                onPress={() => handleChoose(flag)}
              />
            ))}
          </ChoiceGroup>
        </Sheet>
      )}
    </>
  )
}
