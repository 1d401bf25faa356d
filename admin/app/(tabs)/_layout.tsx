import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { Reminders } from "@/components/device/reminders"
import { TabBar } from "@/components/tab-bar"
import CustomersScreen from "./customers"
import OrdersScreen from "./index"
import SettingsHome from "./settings"

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => (
    <>
      <Reminders />
      <TabBar {...props} />
    </>
  ),
  screens: {
    Orders: { screen: OrdersScreen, linking: "" },
    Customers: { screen: CustomersScreen, linking: "customers" },
    Settings: { screen: SettingsHome, linking: "settings" },
  },
})
