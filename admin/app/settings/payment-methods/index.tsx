import type { PaymentMethod } from "@chat-orders/common/schemas/method"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ListScreen } from "@/components/settings/list-screen"
import { MethodRow } from "@/components/settings/method-parts"
import { RetireMethodSheet } from "@/components/settings/retire-method-sheet"
import { TestQrSheet } from "@/components/settings/test-qr-sheet"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useProfile } from "@/providers/member"
import { usePaymentMethods, useSavePaymentMethod } from "@/queries/methods"

const ICONS = {
  bank_transfer: "business-outline",
  online: "card-outline",
  cash_on_delivery: "cash-outline",
} as const

function detailsOf(method: PaymentMethod): (string | null | false)[] {
  if (method.kind !== "bank_transfer") {
    const withheld = method.active && !method.offered
    return [t(`settings.${method.kind}`), withheld && t("settings.notOffered")]
  }
  const { bank_name, account_number, promptpay_id } = method
  return account_number
    ? [`${bank_name}\n${account_number}`]
    : [t("settings.promptPay"), promptpay_id]
}

export default function PaymentMethodsScreen(): ReactNode {
  const navigation = useNavigation()
  const { server } = useProfile()
  const [testing, setTesting] = useState<PaymentMethod>()
  const [retiring, setRetiring] = useState<{
    method: PaymentMethod
    message: string
  }>()
  return (
    <ListScreen
      title={t("settings.payment")}
      icon="wallet-outline"
      purpose={t("settings.methodsPurpose")}
      emptyTitle={t("settings.noPayment")}
      addLabel={t("settings.addPayment")}
      onAdd={() => navigation.navigate("NewPaymentMethod")}
      query={usePaymentMethods()}
      renderRow={(method) => (
        <View key={method.id}>
          <MethodRow
            method={method}
            icon={ICONS[method.kind]}
            name={method.label}
            details={detailsOf(method)}
            useSave={useSavePaymentMethod}
            onFailure={({ code, message }) => {
              if (code !== "method_has_unpaid_orders") return false
              setRetiring({ method, message })
              return true
            }}
            onPress={() =>
              navigation.navigate("EditPaymentMethod", { id: method.id })
            }
          />
          {method.promptpay_id !== null && (
            <Button
              compact
              look="soft"
              icon="qr-code-outline"
              label={t("settings.testQr")}
              spokenLabel={`${t("settings.testQr")}, ${method.label}`}
              onPress={() => setTesting(method)}
              className="mb-3 ml-[68px] mr-4 self-start"
            />
          )}
        </View>
      )}
    >
      {!server.takes_online_payment && (
        <Notice kind="info" message={t("settings.noProvider")} />
      )}
      {retiring && (
        <RetireMethodSheet
          {...retiring}
          onClose={() => setRetiring(undefined)}
        />
      )}
      {testing && (
        <TestQrSheet method={testing} onClose={() => setTesting(undefined)} />
      )}
    </ListScreen>
  )
}
