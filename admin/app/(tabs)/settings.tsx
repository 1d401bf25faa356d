import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { DeviceSection } from "@/components/device/device-section"
import { NextStep } from "@/components/settings/next-step"
import { OwnPasswordSheet } from "@/components/settings/own-password-sheet"
import {
  displayLimit,
  UnpaidLimitSheet,
} from "@/components/settings/unpaid-limit-sheet"
import { Screen } from "@/components/ui/screen"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { EmptyState } from "@/components/ui/states"
import { WebsiteRow } from "@/components/website/link"
import { t } from "@/lib/i18n"
import { useMember, useShop } from "@/providers/member"
import { signOut } from "@/providers/session"

function OwnerSections(): ReactNode {
  const navigation = useNavigation()
  const shop = useShop()
  const [limiting, setLimiting] = useState(false)
  return (
    <>
      <NextStep />
      <SectionCard ruled title={t("settings.selling")}>
        <SettingsRow
          icon="cube-outline"
          title={t("products.title")}
          caption={t("settings.productsCaption")}
          onPress={() => navigation.navigate("Products")}
        />
        <SettingsRow
          icon="bicycle-outline"
          title={t("settings.delivery")}
          caption={t("settings.deliveryCaption")}
          onPress={() => navigation.navigate("DeliveryMethods")}
        />
        <SettingsRow
          icon="wallet-outline"
          title={t("settings.payment")}
          caption={t("settings.paymentCaption")}
          onPress={() => navigation.navigate("PaymentMethods")}
        />
        <SettingsRow
          icon="hourglass-outline"
          title={t("settings.limit")}
          caption={displayLimit(shop.unpaid_limit_minutes)}
          onPress={() => setLimiting(true)}
        />
      </SectionCard>
      <SectionCard ruled title={t("settings.shop")}>
        <SettingsRow
          icon="storefront-outline"
          title={t("settings.profile")}
          caption={shop.name}
          onPress={() => navigation.navigate("ShopProfile")}
        />
        <SettingsRow
          icon="people-outline"
          title={t("settings.staff")}
          caption={t("settings.staffCaption")}
          onPress={() => navigation.navigate("Staff")}
        />
        <WebsiteRow />
      </SectionCard>
      {limiting && <UnpaidLimitSheet onClose={() => setLimiting(false)} />}
    </>
  )
}

export default function SettingsHome(): ReactNode {
  const member = useMember()
  const [changingPassword, setChangingPassword] = useState(false)
  return (
    <Screen title={t("settings.title")}>
      {member.role === "owner" ? (
        <OwnerSections />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t("settings.ownersOnly")}
          caption={t("settings.askOwner")}
        />
      )}
      <DeviceSection />
      <SectionCard ruled title={t("settings.account")}>
        <SettingsRow
          icon="person-outline"
          title={member.name}
          caption={member.email}
        />
        <SettingsRow
          icon="lock-closed-outline"
          title={t("settings.changePassword")}
          onPress={() => setChangingPassword(true)}
        />
        <SettingsRow
          danger
          icon="log-out-outline"
          title={t("settings.signOut")}
          onPress={signOut}
        />
      </SectionCard>
      {changingPassword && (
        <OwnPasswordSheet onClose={() => setChangingPassword(false)} />
      )}
    </Screen>
  )
}
