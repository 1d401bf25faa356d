import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ListScreen } from "@/components/settings/list-screen"
import { MethodRow } from "@/components/settings/method-parts"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useDeliveryMethods, useSaveDeliveryMethod } from "@/queries/methods"

export default function DeliveryMethodsScreen(): ReactNode {
  const navigation = useNavigation()
  const { money } = useDisplay()
  return (
    <ListScreen
      title={t("settings.delivery")}
      icon="bicycle-outline"
      purpose={t("settings.methodsPurpose")}
      emptyTitle={t("settings.noDelivery")}
      addLabel={t("settings.addDelivery")}
      onAdd={() => navigation.navigate("NewDeliveryMethod")}
      query={useDeliveryMethods()}
      renderRow={(method) => (
        <MethodRow
          key={method.id}
          method={method}
          icon={method.pickup ? "storefront-outline" : "bicycle-outline"}
          name={method.name}
          details={[
            money(method.fee_minor),
            method.pickup && t("settings.pickup"),
          ]}
          useSave={useSaveDeliveryMethod}
          onPress={() =>
            navigation.navigate("EditDeliveryMethod", { id: method.id })
          }
        />
      )}
    />
  )
}
