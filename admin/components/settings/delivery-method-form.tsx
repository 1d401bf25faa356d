import { plainAmount } from "@chat-orders/common/rules/money"
import { typedAmountField } from "@chat-orders/common/schemas/fields"
import {
  type DeliveryMethod,
  deliveryMethodInputSchema,
} from "@chat-orders/common/schemas/method"
import type { ReactNode } from "react"
import { finishing, FormScreen, useExit } from "@/components/forms/form-frames"
import { Field } from "@/components/ui/field"
import { SectionCard } from "@/components/ui/section"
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
        fee_minor: method ? plainAmount(method.fee_minor, currency) : "",
      },
    },
  )
  const save = useSaveDeliveryMethod({
    form,
    inline: true,
    onDone: finishing(() => leave(onDone)),
  })

  return (
    <FormScreen
      title={title}
      dirty={form.formState.isDirty && !leaving}
      write={save}
      onSubmit={form.handleSubmit((fields) =>
        save.run({ id: method?.id, ...fields }),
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
