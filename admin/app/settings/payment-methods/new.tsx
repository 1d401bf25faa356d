import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { PaymentMethodForm } from "@/components/settings/payment-method-form"
import { t } from "@/lib/i18n"

export default function NewPaymentMethodScreen(): ReactNode {
  const navigation = useNavigation()
  return (
    <PaymentMethodForm
      title={t("settings.addPayment")}
      onDone={navigation.goBack}
    />
  )
}
