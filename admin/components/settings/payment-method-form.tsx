import { paymentKinds } from "@chat-orders/common/rules/order-status"
import {
  type PaymentMethod,
  paymentMethodInputSchema,
} from "@chat-orders/common/schemas/method"
import type { ReactNode } from "react"
import { type Control, useController } from "react-hook-form"
import { z } from "zod"
import { finishing, FormScreen, useExit } from "@/components/forms/form-frames"
import { byLabel, useEdits } from "@/components/forms/use-edits"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useProfile, useShop } from "@/providers/member"
import { useDeletePaymentMethod, useSavePaymentMethod } from "@/queries/methods"
import { MethodDeletion } from "./method-parts"

type Typed = z.input<typeof paymentMethodInputSchema>

/**
 * What the form shows is what counts: an empty label is its placeholder, and bank
 * details typed before choosing another kind are dropped.
 */
const formSchema = z
  .transform(({ kind, label, ...account }: Typed): Typed => ({
    kind,
    label: label || t(`settings.${kind}`),
    ...(kind === "bank_transfer" && account),
  }))
  .pipe(paymentMethodInputSchema)

type TransferFieldsProps = {
  control: Control<Typed, unknown, z.output<typeof formSchema>>
}

function TransferFields({ control }: TransferFieldsProps): ReactNode {
  const { currency } = useShop()
  return (
    <>
      <SectionCard title={t("settings.bankAccount")}>
        <Field control={control} name="bank_name" label={t("settings.bank")} />
        <Field
          control={control}
          name="account_name"
          label={t("settings.accountName")}
        />
        <Field
          control={control}
          name="account_number"
          // Account numbers abroad have letters.
          kind={currency === "THB" ? "digits" : "code"}
          label={t("settings.accountNumber")}
        />
      </SectionCard>
      {currency === "THB" && (
        <SectionCard title={t("settings.promptPay")}>
          <Field
            optional
            control={control}
            name="promptpay_id"
            kind="phone"
            label={t("settings.promptPayId")}
            hint={t("settings.promptPayHint")}
          />
        </SectionCard>
      )}
    </>
  )
}

type PaymentMethodFormProps = {
  title: string
  method?: PaymentMethod
  onDone: () => void
}

export function PaymentMethodForm({
  title,
  method,
  onDone,
}: PaymentMethodFormProps): ReactNode {
  const { server } = useProfile()
  const { leaving, leave } = useExit()
  const form = useSchemaForm(formSchema, {
    defaultValues: {
      kind: method?.kind ?? "bank_transfer",
      label: method?.label ?? "",
      bank_name: method?.bank_name ?? "",
      account_name: method?.account_name ?? "",
      account_number: method?.account_number ?? "",
      promptpay_id: method?.promptpay_id ?? "",
    },
  })
  const kind = useController({ control: form.control, name: "kind" }).field
  const edits = useEdits(
    method,
    form.formState.dirtyFields,
    byLabel({
      label: t("settings.label"),
      bank_name: t("settings.bank"),
      account_name: t("settings.accountName"),
      account_number: t("settings.accountNumber"),
      promptpay_id: t("settings.promptPayId"),
    }),
  )
  const save = useSavePaymentMethod({
    form,
    inline: true,
    onFailure: edits.onFailure,
    onDone: finishing(() => leave(onDone)),
  })

  return (
    <FormScreen
      title={title}
      dirty={form.formState.isDirty && !leaving}
      write={edits.showing(save)}
      onSubmit={form.handleSubmit((fields) =>
        save.run(method ? { id: method.id, ...edits.patchOf(fields) } : fields),
      )}
    >
      {!method && (
        <ChoiceGroup label={t("settings.kind")}>
          {paymentKinds.map((choice) => (
            <ChoiceRow
              key={choice}
              label={t(`settings.${choice}`)}
              chosen={choice === kind.value}
              onPress={() => kind.onChange(choice)}
            />
          ))}
        </ChoiceGroup>
      )}
      {kind.value === "online" && !server.takes_online_payment && (
        <Notice message={t("settings.noProvider")} />
      )}
      {kind.value === "cash_on_delivery" && (
        <Notice kind="info" message={t("settings.cashHint")} />
      )}
      <SectionCard>
        <Field
          control={form.control}
          name="label"
          label={t("settings.label")}
          placeholder={t(`settings.${kind.value}`)}
          hint={t("settings.labelHint")}
        />
      </SectionCard>
      {kind.value === "bank_transfer" && (
        <TransferFields control={form.control} />
      )}
      {method && !leaving && (
        <MethodDeletion
          method={method}
          name={method.label}
          useDelete={useDeletePaymentMethod}
          onDeleted={() => leave(onDone)}
        />
      )}
    </FormScreen>
  )
}
