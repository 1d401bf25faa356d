import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { Screen } from "@/components/ui/screen"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { EmptyState } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useMember, useShop } from "@/providers/member"
import { signOut } from "@/providers/session"
import { NextStep } from "./next-step"
import { OwnPasswordSheet } from "./own-password-sheet"
import { displayLimit, UnpaidLimitSheet } from "./unpaid-limit-sheet"

function OwnerSections(): ReactNode {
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
          onPress={() => router.push("/products")}
        />
        <SettingsRow
          icon="bicycle-outline"
          title={t("settings.delivery")}
          caption={t("settings.deliveryCaption")}
          onPress={() => router.push("/settings/delivery-methods")}
        />
        <SettingsRow
          icon="wallet-outline"
          title={t("settings.payment")}
          caption={t("settings.paymentCaption")}
          onPress={() => router.push("/settings/payment-methods")}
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
          onPress={() => router.push("/settings/shop")}
        />
        <SettingsRow
          icon="people-outline"
          title={t("settings.staff")}
          caption={t("settings.staffCaption")}
          onPress={() => router.push("/settings/staff")}
        />
        <SettingsRow
          icon="key-outline"
          title={t("settings.keys")}
          caption={t("settings.keysCaption")}
          onPress={() => router.push("/settings/storefront-keys")}
        />
      </SectionCard>
      {limiting && <UnpaidLimitSheet onClose={() => setLimiting(false)} />}
    </>
  )
}

export function SettingsHome(): ReactNode {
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
