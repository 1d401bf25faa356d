import { plainAmount } from "@chat-orders/common/rules/money"
import { amountAsked } from "@chat-orders/common/rules/order-status"
import { transferFormSchema } from "@chat-orders/common/schemas/transfer-notice"
import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { Controller } from "react-hook-form"
import { View } from "react-native"
import { FormSheet } from "@/components/forms/form-frames"
import { Button } from "@/components/ui/button"
import { ClockInput } from "@/components/ui/clock-input"
import { Field, Labelled } from "@/components/ui/field"
import { pickPicture } from "@/lib/files"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import type { PickedFile } from "@/lib/picked-file"
import { wallClock } from "@/lib/wall-clock"
import { useDisplay, useShop } from "@/providers/member"
import { useEnterTransfer } from "@/queries/orders"
import type { OrderSheetProps } from "./deed-sheet"
import { dueWords } from "./doubts"
import { closeOnConflict } from "./use-move"

type EnterTransferProps = OrderSheetProps & {
  /** A slip that was shared into the app. */
  shared?: PickedFile | null
  onSaved?: () => void
}

/** For a slip that the customer sent in the chat. It then waits for review as any other. */
export function EnterTransferSheet({
  order,
  onClose,
  shared = null,
  onSaved = onClose,
}: EnterTransferProps): ReactNode {
  const { currency, time_zone } = useShop()
  const { money } = useDisplay()
  const [slip, setSlip] = useState(shared)
  const asked = amountAsked(order)
  const form = useSchemaForm(transferFormSchema(currency), {
    defaultValues: {
      amount: asked ? plainAmount(asked, currency) : "",
      paid_at: wallClock(new Date(), time_zone),
      note: "",
    },
  })
  const entry = useEnterTransfer(order.id, {
    form,
    inline: true,
    onDone: onSaved,
    onFailure: closeOnConflict(onClose),
  })
  const handleSubmit = form.handleSubmit(({ amount, ...fields }) =>
    entry.run({ ...fields, amount: plainAmount(amount, currency), slip }),
  )

  return (
    <FormSheet
      title={t("order.enterSlip")}
      dirty={form.formState.isDirty || slip !== shared}
      onClose={onClose}
      write={entry}
      submitLabel={t("order.saveTransfer")}
      onSubmit={handleSubmit}
    >
      <Labelled optional label={t("order.slip")}>
        {slip ? (
          <View className="items-center rounded-lg bg-inset pt-3">
            <Image
              accessibilityLabel={t("order.slip")}
              source={{ uri: slip.uri }}
              contentFit="contain"
              style={{ width: "100%", height: 200 }}
            />
            <Button
              compact
              look="plain"
              label={t("order.removeSlip")}
              onPress={() => setSlip(null)}
            />
          </View>
        ) : (
          <Button
            look="soft"
            icon="image-outline"
            label={t("order.chooseSlip")}
            onPress={async () => setSlip(await pickPicture())}
          />
        )}
      </Labelled>
      <Field
        control={form.control}
        name="amount"
        kind="amount"
        label={t("order.amount")}
        hint={dueWords(order, money)}
      />
      <Controller
        control={form.control}
        name="paid_at"
        render={({ field, fieldState }) => (
          <Labelled label={t("order.paidAt")} error={fieldState.error?.message}>
            <ClockInput
              label={t("order.paidAt")}
              value={field.value}
              onChange={field.onChange}
            />
          </Labelled>
        )}
      />
      <Field
        optional
        control={form.control}
        name="note"
        label={t("order.note")}
      />
    </FormSheet>
  )
}
