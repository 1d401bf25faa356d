import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ListedMethod } from "@/components/settings/method-parts"
import { PaymentMethodForm } from "@/components/settings/payment-method-form"
import { t } from "@/lib/i18n"
import { usePaymentMethods } from "@/queries/methods"

type EditPaymentMethodProps = StaticScreenProps<{ id: string }>

export default function EditPaymentMethodScreen({
  route,
}: EditPaymentMethodProps): ReactNode {
  const navigation = useNavigation()
  const methods = usePaymentMethods()
  const title = t("settings.editPayment")
  return (
    <ListedMethod id={route.params.id} title={title} query={methods}>
      {(method) => (
        <PaymentMethodForm
          title={title}
          method={method}
          onDone={navigation.goBack}
        />
      )}
    </ListedMethod>
  )
}
