import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useOrderOverview } from "@/queries/orders"

const TABS = [
  { route: "Orders", icon: "receipt", title: "orders.title" },
  { route: "Customers", icon: "people", title: "customers.title" },
  { route: "Settings", icon: "settings", title: "settings.title" },
] as const

/** Grows with its labels, which the stock bar clips in Thai and in large text. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const inReview = useOrderOverview().data?.in_review ?? 0
  return (
    <View
      role="navigation"
      className="border-t border-rule bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {TABS.map(({ route, icon, title }) => {
          const active = state.routes[state.index]?.name === route
          const tone = active ? "action" : "muted"
          const count = route === "Orders" ? inReview : 0
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={active}
              label={count ? t("orders.waiting", { count }) : t(title)}
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center pb-1.5 pt-2"
            >
              <Icon
                name={active ? icon : `${icon}-outline`}
                size={24}
                tone={tone}
              />
              <Text variant="badge" tone={tone}>
                {t(title)}
              </Text>
              {count > 0 && (
                <View className="absolute left-1/2 top-1 ml-1.5 min-w-5 items-center rounded-full bg-danger px-1.5">
                  <Text variant="badge" tone="card" maxFontSizeMultiplier={1.3}>
                    {count > 99 ? "99+" : count}
                  </Text>
                </View>
              )}
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}
