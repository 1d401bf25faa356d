import { ownerOnly } from "@/components/owner-only"
import DayScreen from "./index"

export const dayRoutes = {
  screenLayout: ownerOnly,
  screens: { Day: { screen: DayScreen, linking: "day" } },
}
