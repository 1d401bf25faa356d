import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { DeliveryMethodForm } from "@/components/settings/delivery-method-form"
import { ListedMethod } from "@/components/settings/method-parts"
import { t } from "@/lib/i18n"
import { useDeliveryMethods } from "@/queries/methods"

type EditDeliveryMethodProps = StaticScreenProps<{ id: string }>

export default function EditDeliveryMethodScreen({
  route,
}: EditDeliveryMethodProps): ReactNode {
  const navigation = useNavigation()
  const methods = useDeliveryMethods()
  const title = t("settings.editDelivery")
  return (
    <ListedMethod id={route.params.id} title={title} query={methods}>
      {(method) => (
        <DeliveryMethodForm
          title={title}
          method={method}
          onDone={navigation.goBack}
        />
      )}
    </ListedMethod>
  )
}
