export { EditPaymentMethodScreen as default } from "@/components/settings/payment-method-form"
