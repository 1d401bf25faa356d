import type { Customer } from "@chat-orders/common/schemas/customer"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ContactSheet } from "@/components/customers/contact-sheet"
import { SavedAddresses } from "@/components/customers/saved-addresses"
import { finishing, useExit } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { OrderRow } from "@/components/orders/order-row"
import { Button } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Loaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useCustomer, useDeleteCustomer } from "@/queries/customers"
import { useOrders } from "@/queries/orders"

function CustomerRecord({ customer }: { customer: Customer }): ReactNode {
  const navigation = useNavigation()
  const { phone } = useDisplay()
  const orders = useOrders({ customer_id: customer.id })
  const [sheet, setSheet] = useState<"edit" | "delete" | null>(null)
  const { leaving, leave } = useExit()
  const remove = useDeleteCustomer({
    inline: true,
    onDone: finishing(() => leave(navigation.goBack), t("customers.deleted")),
  })

  const header = (
    <View className="gap-4 py-3">
      <SectionCard
        ruled
        title={customer.name}
        action={
          <Button
            compact
            look="plain"
            label={t("common.edit")}
            spokenLabel={t("customers.editContact")}
            onPress={() => setSheet("edit")}
          />
        }
      >
        <SettingsRow icon="call-outline" title={phone(customer.phone)} />
        <SettingsRow
          icon="mail-outline"
          title={customer.email ?? t("customers.noEmail")}
        />
      </SectionCard>
      <SavedAddresses customer={customer} />
      <View>
        <Text variant="cardTitle" heading={2}>
          {t("customers.pastOrders")}
        </Text>
        {customer.last_choices && (
          <Text variant="caption">{t("customers.undeletable")}</Text>
        )}
      </View>
    </View>
  )

  return (
    <>
      <PagedList
        query={orders}
        header={header}
        renderRow={(order) => <OrderRow order={order} />}
        empty={
          <View className="gap-4">
            <Text tone="muted">{t("customers.noOrders")}</Text>
            <Button
              look="danger"
              label={t("customers.delete")}
              onPress={() => setSheet("delete")}
            />
          </View>
        }
      />
      {sheet === "edit" && (
        <ContactSheet customer={customer} onClose={() => setSheet(null)} />
      )}
      {sheet === "delete" && !leaving && (
        <RemovalSheet
          title={t("settings.deleteQuestion", { name: customer.name })}
          message={t("customers.deleteWarning")}
          write={remove}
          id={customer.id}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  )
}

type CustomerScreenProps = StaticScreenProps<{ id: string }>

export default function CustomerScreen({
  route,
}: CustomerScreenProps): ReactNode {
  const { id } = route.params
  const query = useCustomer(id)
  return (
    <Screen title={t("customers.one")} layout="fixed">
      <Loaded query={query}>
        {(customer) => <CustomerRecord key={id} customer={customer} />}
      </Loaded>
    </Screen>
  )
}
