import type { PaymentMethod } from "@chat-orders/common/schemas/method"
import { type ReactNode, useState } from "react"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { usePaymentMethods, useSavePaymentMethod } from "@/queries/methods"

type RetireMethodSheetProps = {
  method: PaymentMethod
  /** The server's word on how many unpaid orders use it. */
  message: string
  onClose: () => void
}

export function RetireMethodSheet({
  method,
  message,
  onClose,
}: RetireMethodSheetProps): ReactNode {
  const others = (usePaymentMethods().data ?? []).filter(
    ({ id, offered }) => offered && id !== method.id,
  )
  // Another kind is never assumed: with cash on delivery they would ship unpaid.
  const alike = others.find(({ kind }) => kind === method.kind)
  const [replacement_id, setReplacementId] = useState(alike?.id ?? null)
  const save = useSavePaymentMethod({
    inline: true,
    onDone: finishing(onClose),
  })

  return (
    <FormSheet
      title={t("settings.retireQuestion", { name: method.label })}
      dirty={false}
      write={save}
      submitLabel={t("settings.retire")}
      onSubmit={() =>
        save.run({ id: method.id, active: false, replacement_id })
      }
      onClose={onClose}
    >
      <Text tone="body">{message}</Text>
      <ChoiceGroup label={t("settings.payment")}>
        {others.map(({ id, kind, label, account_number, promptpay_id }) => (
          <ChoiceRow
            key={id}
            label={label}
            caption={
              kind === "cash_on_delivery"
                ? t("settings.shipsUnpaid")
                : (account_number ?? promptpay_id ?? undefined)
            }
            chosen={id === replacement_id}
            onPress={() => setReplacementId(id)}
          />
        ))}
        <ChoiceRow
          label={t("settings.noReplacement")}
          caption={t("settings.noReplacementHint")}
          chosen={replacement_id === null}
          onPress={() => setReplacementId(null)}
        />
      </ChoiceGroup>
    </FormSheet>
  )
}
