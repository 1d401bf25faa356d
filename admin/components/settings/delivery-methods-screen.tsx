import { router } from "expo-router"
import type { ReactNode } from "react"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useDeliveryMethods, useSaveDeliveryMethod } from "@/queries/methods"
import { ListScreen } from "./list-screen"
import { MethodRow } from "./method-parts"

export function DeliveryMethodsScreen(): ReactNode {
  const { money } = useDisplay()
  return (
    <ListScreen
      title={t("settings.delivery")}
      icon="bicycle-outline"
      purpose={t("settings.methodsPurpose")}
      emptyTitle={t("settings.noDelivery")}
      addLabel={t("settings.addDelivery")}
      onAdd={() => router.push("/settings/delivery-methods/new")}
      query={useDeliveryMethods()}
      renderRow={(method) => (
        <MethodRow
          key={method.id}
          method={method}
          icon="bicycle-outline"
          name={method.name}
          details={[money(method.fee_minor)]}
          useSave={useSaveDeliveryMethod}
          onPress={() => router.push(`/settings/delivery-methods/${method.id}`)}
        />
      )}
    />
  )
}
