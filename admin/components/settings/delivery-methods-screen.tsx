import { plainAmount } from "@chat-orders/common/rules/money"
import { typedAmountField } from "@chat-orders/common/schemas/fields"
import {
  type DeliveryMethod,
  deliveryMethodInputSchema,
} from "@chat-orders/common/schemas/method"
import { type ReactNode, useState } from "react"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { Field } from "@/components/ui/field"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay, useShop } from "@/providers/member"
import {
  useDeleteDeliveryMethod,
  useDeliveryMethods,
  useSaveDeliveryMethod,
} from "@/queries/methods"
import { ListScreen } from "./list-screen"
import { DeleteMethodButton, MethodRemoval, MethodRow } from "./method-parts"

type DeliverySheetProps = { method?: DeliveryMethod; onClose: () => void }

function DeliverySheet({ method, onClose }: DeliverySheetProps): ReactNode {
  const { currency } = useShop()
  const [deleting, setDeleting] = useState(false)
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
    onDone: finishing(onClose),
  })
  const remove = useDeleteDeliveryMethod({
    inline: true,
    onDone: finishing(onClose, t("settings.methodDeleted")),
  })

  if (method && deleting) {
    return (
      <MethodRemoval
        id={method.id}
        name={method.name}
        write={remove}
        onClose={() => setDeleting(false)}
      />
    )
  }
  return (
    <FormSheet
      title={t(method ? "settings.editDelivery" : "settings.addDelivery")}
      dirty={form.formState.isDirty}
      write={save}
      onSubmit={form.handleSubmit((fields) =>
        save.run({ id: method?.id, ...fields }),
      )}
      onClose={onClose}
    >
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
      {method && (
        <DeleteMethodButton method={method} onPress={() => setDeleting(true)} />
      )}
    </FormSheet>
  )
}

export function DeliveryMethodsScreen(): ReactNode {
  const { money } = useDisplay()
  const [editing, setEditing] = useState<{ method?: DeliveryMethod }>()
  return (
    <ListScreen
      title={t("settings.delivery")}
      icon="bicycle-outline"
      purpose={t("settings.methodsPurpose")}
      emptyTitle={t("settings.noDelivery")}
      addLabel={t("settings.addDelivery")}
      onAdd={() => setEditing({})}
      query={useDeliveryMethods()}
      renderRow={(method) => (
        <MethodRow
          key={method.id}
          method={method}
          icon="bicycle-outline"
          name={method.name}
          details={[money(method.fee_minor)]}
          useSave={useSaveDeliveryMethod}
          onPress={() => setEditing({ method })}
        />
      )}
    >
      {editing && (
        <DeliverySheet {...editing} onClose={() => setEditing(undefined)} />
      )}
    </ListScreen>
  )
}
