import {
  contactInputSchema,
  type Customer,
} from "@chat-orders/common/schemas/customer"
import type { ReactNode } from "react"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { byLabel, useEdits } from "@/components/forms/use-edits"
import { Field } from "@/components/ui/field"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay, useShop } from "@/providers/member"
import { useEditCustomer } from "@/queries/customers"

type ContactSheetProps = { customer: Customer; onClose: () => void }

export function ContactSheet({
  customer,
  onClose,
}: ContactSheetProps): ReactNode {
  const { phone } = useDisplay()
  const form = useSchemaForm(contactInputSchema(useShop().country), {
    defaultValues: {
      name: customer.name,
      phone: phone(customer.phone),
      email: customer.email ?? "",
    },
  })
  const edits = useEdits(
    customer,
    form.formState.dirtyFields,
    byLabel({
      name: t("customers.name"),
      phone: t("customers.phone"),
      email: t("customers.email"),
    }),
  )
  const save = useEditCustomer(customer.id, {
    form,
    inline: true,
    onFailure: edits.onFailure,
    onDone: finishing(onClose),
  })

  return (
    <FormSheet
      title={t("customers.editContact")}
      dirty={form.formState.isDirty}
      write={edits.showing(save)}
      onSubmit={form.handleSubmit((contact) =>
        save.run(edits.patchOf(contact)),
      )}
      onClose={onClose}
    >
      <Field control={form.control} name="name" label={t("customers.name")} />
      <Field
        control={form.control}
        name="phone"
        kind="phone"
        label={t("customers.phone")}
      />
      <Field
        optional
        control={form.control}
        name="email"
        kind="email"
        label={t("customers.email")}
      />
    </FormSheet>
  )
}
