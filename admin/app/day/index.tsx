import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { DayInput } from "@/components/day/day-input"
import { Exports } from "@/components/day/exports"
import { Figures } from "@/components/day/figures"
import { Button, IconButton } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { Loaded } from "@/components/ui/states"
import { addDays, displayDay } from "@/lib/days"
import { t } from "@/lib/i18n"
import { wallClock } from "@/lib/wall-clock"
import { useShop } from "@/providers/member"
import { useDayFigures } from "@/queries/reports"

export default function DayScreen(): ReactNode {
  const today = wallClock(new Date(), useShop().time_zone).slice(0, 10)
  const [day, setDay] = useState(today)
  const query = useDayFigures(day)
  return (
    <Screen
      title={t("orders.figures")}
      subtitle={displayDay(day)}
      actions={
        day !== today && (
          <Button
            compact
            look="soft"
            label={t("orders.today")}
            onPress={() => setDay(today)}
          />
        )
      }
      underTitle={
        <View className="flex-row items-center justify-center gap-2 pb-3">
          <IconButton
            icon="chevron-back"
            label={t("orders.dayBefore")}
            onPress={() => setDay(addDays(day, -1))}
          />
          <DayInput label={t("orders.day")} day={day} onChange={setDay} />
          <IconButton
            icon="chevron-forward"
            label={t("orders.dayAfter")}
            disabled={day >= today}
            onPress={() => setDay(addDays(day, 1))}
          />
        </View>
      }
    >
      <Loaded query={query}>
        {(figures) => <Figures figures={figures} />}
      </Loaded>
      <Exports day={day} />
    </Screen>
  )
}
