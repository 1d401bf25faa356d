import { router } from "expo-router"
import type { ReactNode } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useDeliveryMethods, usePaymentMethods } from "@/queries/methods"
import { useProducts } from "@/queries/products"

/** The first thing that the shop still lacks to take an order, if any. */
export function NextStep(): ReactNode {
  const delivery = useDeliveryMethods().data
  const payment = usePaymentMethods().data
  const products = useProducts({ active: true }).data
  const steps = [
    {
      lacking: delivery?.every((method) => !method.active),
      message: t("settings.nextDelivery"),
      href: "/settings/delivery-methods",
    },
    {
      lacking: payment?.every((method) => !method.offered),
      message: t("settings.nextPayment"),
      href: "/settings/payment-methods",
    },
    {
      lacking: products?.length === 0,
      message: t("settings.nextProducts"),
      href: "/products",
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
        onPress: () => router.push(step.href),
      }}
    />
  )
}
