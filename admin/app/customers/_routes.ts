import CustomerScreen from "./[id]"

export const customerRoutes = {
  screens: {
    Customer: { screen: CustomerScreen, linking: "customers/:id" },
  },
}
