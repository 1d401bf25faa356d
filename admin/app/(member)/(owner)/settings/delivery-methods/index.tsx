export { DeliveryMethodsScreen as default } from "@/components/settings/delivery-methods-screen"
