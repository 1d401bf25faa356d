export { PaymentMethodForm as default } from "@/components/settings/payment-method-form"
