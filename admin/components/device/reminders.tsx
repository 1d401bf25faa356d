import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useArrivals } from "@/components/shared/use-arrivals"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/i18n"
import { useInstalling } from "@/lib/installing"
import { useInbox } from "@/providers/inbox"

/** What waits for staff, above the tab bar, where no form can be half filled in. */
export function Reminders(): ReactNode {
  const navigation = useNavigation()
  const update = useInstalling((state) => state.update)
  const items = useInbox((state) => state.items)
  const [latest] = items
  useArrivals()
  if (!update && !latest) return null
  return (
    <View role="complementary" className="bg-page">
      <View className="w-full max-w-column gap-2 self-center px-4 py-2">
        {latest && (
          <Notice
            kind="info"
            icon="share-outline"
            message={t("device.waiting", { count: items.length })}
            action={{
              label: t("device.open"),
              onPress: () => navigation.navigate("Shared", { item: latest.id }),
            }}
          />
        )}
        {update && (
          <Notice
            kind="info"
            icon="refresh-outline"
            message={t("device.updateReady")}
            action={{ label: t("device.update"), onPress: update }}
          />
        )}
      </View>
    </View>
  )
}
