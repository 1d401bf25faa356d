import OrderScreen from "./[id]"

export const orderRoutes = {
  screens: {
    Order: { screen: OrderScreen, linking: "orders/:id" },
  },
}
