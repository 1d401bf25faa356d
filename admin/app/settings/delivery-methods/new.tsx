import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { DeliveryMethodForm } from "@/components/settings/delivery-method-form"
import { t } from "@/lib/i18n"

export default function NewDeliveryMethodScreen(): ReactNode {
  const navigation = useNavigation()
  return (
    <DeliveryMethodForm
      title={t("settings.addDelivery")}
      onDone={navigation.goBack}
    />
  )
}
