import type { PaymentMethod } from "@chat-orders/common/schemas/method"
import type { ReactNode } from "react"
import { View } from "react-native"
import { PrivatePicture } from "@/components/ui/private-picture"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"

type TestQrSheetProps = { method: PaymentMethod; onClose: () => void }

export function TestQrSheet({ method, onClose }: TestQrSheetProps): ReactNode {
  return (
    <Sheet title={t("settings.testQr")} onClose={onClose}>
      <View className="items-center gap-1">
        <PrivatePicture
          // Pictures are cached by path, and the ID may have been corrected.
          path={`/payment-methods/${method.id}/promptpay.png?v=${method.promptpay_id}`}
          label={t("settings.testQr")}
          width={260}
          height={260}
        />
        <Text selectable variant="row">
          {t("settings.promptPay")} {method.promptpay_id}
        </Text>
      </View>
      <Text tone="body">{t("settings.testQrSteps")}</Text>
    </Sheet>
  )
}
