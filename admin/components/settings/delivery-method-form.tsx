import { plainAmount } from "@chat-orders/common/rules/money"
import { typedAmountField } from "@chat-orders/common/schemas/fields"
import {
  type DeliveryMethod,
  deliveryMethodInputSchema,
} from "@chat-orders/common/schemas/method"
import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { finishing, FormScreen, useExit } from "@/components/forms/form-frames"
import { useEdits } from "@/components/forms/use-edits"
import { Field } from "@/components/ui/field"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useShop } from "@/providers/member"
import {
  useDeleteDeliveryMethod,
  useSaveDeliveryMethod,
} from "@/queries/methods"
import { MethodDeletion } from "./method-parts"

type DeliveryMethodFormProps = {
  title: string
  method?: DeliveryMethod
  onDone: () => void
}

export function DeliveryMethodForm({
  title,
  method,
  onDone,
}: DeliveryMethodFormProps): ReactNode {
  const { currency } = useShop()
  const { leaving, leave } = useExit()
  const form = useSchemaForm(
    deliveryMethodInputSchema.extend({ fee_minor: typedAmountField(currency) }),
    {
      defaultValues: {
        name: method?.name ?? "",
        pickup: method?.pickup ?? false,
        fee_minor: method ? plainAmount(method.fee_minor, currency) : "",
      },
    },
  )
  const pickup = useController({ control: form.control, name: "pickup" }).field
  const edits = useEdits(method, form.formState.dirtyFields, (field, value) =>
    field === "fee_minor"
      ? `${t("settings.fee", { currency })}: ${plainAmount(Number(value), currency)}`
      : `${t("settings.name")}: ${value}`,
  )
  const save = useSaveDeliveryMethod({
    form,
    inline: true,
    onFailure: edits.onFailure,
    onDone: finishing(() => leave(onDone)),
  })

  function handlePickup(on: boolean): void {
    pickup.onChange(on)
    if (on && !form.getValues("fee_minor"))
      form.setValue("fee_minor", "0", {
        shouldDirty: true,
        shouldValidate: true,
      })
  }

  return (
    <FormScreen
      title={title}
      dirty={form.formState.isDirty && !leaving}
      write={edits.showing(save)}
      onSubmit={form.handleSubmit((fields) =>
        save.run(method ? { id: method.id, ...edits.patchOf(fields) } : fields),
      )}
    >
      <SectionCard>
        <Field
          control={form.control}
          name="name"
          label={t("settings.name")}
          placeholder={t("settings.deliveryExample")}
        />
        <Field
          control={form.control}
          name="fee_minor"
          kind="amount"
          label={t("settings.fee", { currency })}
          hint={t("settings.feeHint")}
        />
      </SectionCard>
      <SectionCard ruled>
        <SettingsRow
          title={t("settings.pickup")}
          caption={t("settings.pickupHint")}
          toggle={{ on: Boolean(pickup.value), onChange: handlePickup }}
        />
      </SectionCard>
      {method && !leaving && (
        <MethodDeletion
          method={method}
          name={method.name}
          useDelete={useDeleteDeliveryMethod}
          onDeleted={() => leave(onDone)}
        />
      )}
    </FormScreen>
  )
}
