import { canMove } from "@chat-orders/common/rules/order-moves"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { LabelSheet } from "@/components/packing/label-sheet"
import { PackingRow } from "@/components/packing/packing-row"
import { usePrinting } from "@/components/packing/use-printing"
import { Button, IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { EmptyState } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { pickListFor } from "@/lib/printing/pick-list"
import { useOrdersToShip } from "@/queries/packing"
import { selectionOf, usePacking } from "@/store/packing"

function SelectionActions({ ids }: { ids: string[] }): ReactNode {
  const navigation = useNavigation()
  const [labelling, setLabelling] = useState(false)
  const pickList = usePrinting(pickListFor)
  const none = ids.length === 0
  const half = {
    compact: true,
    look: "soft",
    className: "flex-1",
    disabled: none,
  } as const
  return (
    <>
      <View className="flex-row gap-3">
        <Button
          {...half}
          icon="print-outline"
          label={t("orders.printLabels", { count: ids.length })}
          onPress={() => setLabelling(true)}
        />
        <Button
          {...half}
          icon="list-outline"
          label={t("orders.pickList")}
          busy={pickList.pending}
          onPress={() => pickList.run(ids)}
        />
      </View>
      <Button
        label={t("orders.shipTogether")}
        disabled={none}
        onPress={() => navigation.navigate("Ship")}
      />
      {labelling && (
        <LabelSheet ids={ids} onClose={() => setLabelling(false)} />
      )}
    </>
  )
}

export default function PackingScreen(): ReactNode {
  const query = useOrdersToShip(useIsFocused())
  const [{ selection }, change] = usePacking()
  const orders = query.data ?? []
  const ready = orders.filter((order) => canMove(order, "shipped"))
  const ids = ready.map(({ id }) => id).filter((id) => id in selection)
  const rows = `${orders.length}${query.hasNextPage ? "+" : ""}`

  function handleToggle({ id, revision }: OrderSummary): void {
    const { [id]: selected, ...others } = selection
    change({ selection: selected ? others : { ...others, [id]: revision } })
  }

  function handleSelectAll(): void {
    // An order that is already selected keeps the revision that its label has.
    change({ selection: { ...selectionOf(ready), ...selection } })
  }

  return (
    <Screen
      layout="fixed"
      title={t("orders.packing")}
      subtitle={orders[0] && t("orders.selected", { count: ids.length, rows })}
      actions={
        <>
          {ids.length > 0 && (
            <IconButton
              icon="close"
              label={t("orders.selectNone")}
              onPress={() => change({ selection: {} })}
            />
          )}
          {ready.length > 0 && (
            <Button
              compact
              look="soft"
              label={t("orders.selectAll")}
              onPress={handleSelectAll}
            />
          )}
        </>
      }
      footer={orders[0] && <SelectionActions ids={ids} />}
    >
      <PagedList
        query={query}
        extraData={selection}
        header={<View className="h-3" />}
        renderRow={(order) => (
          <PackingRow
            order={order}
            selected={ids.includes(order.id)}
            onToggle={() => handleToggle(order)}
          />
        )}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t("orders.nothingToPack")}
            caption={t("orders.whatIsPacked")}
          />
        }
      />
    </Screen>
  )
}
