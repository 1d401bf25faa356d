import { ownerOnly } from "@/components/owner-only"
import EditDeliveryMethodScreen from "./delivery-methods/[id]"
import DeliveryMethodsScreen from "./delivery-methods/index"
import NewDeliveryMethodScreen from "./delivery-methods/new"
import EditPaymentMethodScreen from "./payment-methods/[id]"
import PaymentMethodsScreen from "./payment-methods/index"
import NewPaymentMethodScreen from "./payment-methods/new"
import ShopProfileScreen from "./shop"
import StaffScreen from "./staff"
import StorefrontKeysScreen from "./storefront-keys"

export const settingsRoutes = {
  screenLayout: ownerOnly,
  screens: {
    ShopProfile: { screen: ShopProfileScreen, linking: "settings/shop" },
    Staff: { screen: StaffScreen, linking: "settings/staff" },
    StorefrontKeys: {
      screen: StorefrontKeysScreen,
      linking: "settings/storefront-keys",
    },
    DeliveryMethods: {
      screen: DeliveryMethodsScreen,
      linking: "settings/delivery-methods",
    },
    NewDeliveryMethod: {
      screen: NewDeliveryMethodScreen,
      linking: "settings/delivery-methods/new",
    },
    EditDeliveryMethod: {
      screen: EditDeliveryMethodScreen,
      linking: "settings/delivery-methods/:id",
    },
    PaymentMethods: {
      screen: PaymentMethodsScreen,
      linking: "settings/payment-methods",
    },
    NewPaymentMethod: {
      screen: NewPaymentMethodScreen,
      linking: "settings/payment-methods/new",
    },
    EditPaymentMethod: {
      screen: EditPaymentMethodScreen,
      linking: "settings/payment-methods/:id",
    },
  },
}
