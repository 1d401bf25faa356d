import { limits } from "@chat-orders/common/rules/limits"
import type { Order } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import type { OrderSheetProps } from "@/components/order/deed-sheet"
import { Button } from "@/components/ui/button"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Input } from "@/components/ui/field"
import { WriteNotice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { t } from "@/lib/i18n"
import { labelsFor } from "@/lib/printing/labels"
import { type Paper, PAPERS } from "@/lib/printing/printout"
import { selectionOf, usePacking } from "@/store/packing"
import { usePrinting } from "./use-printing"

type LabelSheetProps = { ids: string[]; onClose: () => void }

export function LabelSheet({ ids, onClose }: LabelSheetProps): ReactNode {
  const [{ paper, sender_address, selection }, change] = usePacking()

  function handlePrinted(orders: Order[]): void {
    const labelled = selectionOf(orders.filter(({ id }) => id in selection))
    change({ selection: { ...selection, ...labelled } })
    onClose()
  }

  const printing = usePrinting(labelsFor, {
    inline: true,
    onDone: handlePrinted,
  })

  return (
    <Sheet
      title={t("orders.printLabels", { count: ids.length })}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={printing} />
          <Button
            icon="print-outline"
            label={t("orders.print")}
            busy={printing.pending}
            onPress={() => printing.run(ids)}
          />
        </>
      }
    >
      <ChoiceGroup label={t("orders.paper")}>
        {(Object.keys(PAPERS) as Paper[]).map((each) => (
          <ChoiceRow
            key={each}
            label={t(`orders.paper.${each}`)}
            chosen={each === paper}
            onPress={() => change({ paper: each })}
          />
        ))}
      </ChoiceGroup>
      <Input
        optional
        kind="note"
        label={t("orders.senderAddress")}
        hint={t("orders.remembered")}
        maxLength={limits.nameLength}
        value={sender_address}
        onChangeText={(text) => change({ sender_address: text })}
      />
    </Sheet>
  )
}

export function OneLabelSheet({ order, onClose }: OrderSheetProps): ReactNode {
  return <LabelSheet ids={[order.id]} onClose={onClose} />
}
