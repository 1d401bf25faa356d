export { PaymentMethodsScreen as default } from "@/components/settings/payment-methods-screen"
