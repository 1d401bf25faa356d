import CustomerStep from "./customer"
import ProductsStep from "./index"
import MethodsStep from "./methods"
import ReadingScreen from "./reading"
import ReviewStep from "./review"

export const newOrderRoutes = {
  screens: {
    NewOrder: { screen: ProductsStep, linking: "new-order" },
    NewOrderReading: { screen: ReadingScreen, linking: "new-order/reading" },
    NewOrderCustomer: { screen: CustomerStep, linking: "new-order/customer" },
    NewOrderMethods: { screen: MethodsStep, linking: "new-order/methods" },
    NewOrderReview: { screen: ReviewStep, linking: "new-order/review" },
  },
}
