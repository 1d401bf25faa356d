import PackingScreen from "./index"
import ShipScreen from "./ship"

export const packingRoutes = {
  screens: {
    Packing: { screen: PackingScreen, linking: "packing" },
    Ship: { screen: ShipScreen, linking: "packing/ship" },
  },
}
