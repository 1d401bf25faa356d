import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useDeliveryMethods, usePaymentMethods } from "@/queries/methods"
import { useProducts } from "@/queries/products"

/** The first thing that the shop still lacks to take an order, if any. */
export function NextStep(): ReactNode {
  const navigation = useNavigation()
  const delivery = useDeliveryMethods().data
  const payment = usePaymentMethods().data
  const products = useProducts({ active: true }).data
  const steps = [
    {
      lacking: delivery?.every((method) => !method.active),
      message: t("settings.nextDelivery"),
      screen: "DeliveryMethods",
    },
    {
      lacking: payment?.every((method) => !method.offered),
      message: t("settings.nextPayment"),
      screen: "PaymentMethods",
    },
    {
      lacking: products?.length === 0,
      message: t("settings.nextProducts"),
      screen: "Products",
    },
  ] as const
  const step = steps.find(({ lacking }) => lacking)
  if (!step) return null
  return (
    <Notice
      kind="info"
      message={step.message}
      action={{
        label: t("settings.setUp"),
        onPress: () => navigation.navigate(step.screen),
      }}
    />
  )
}
