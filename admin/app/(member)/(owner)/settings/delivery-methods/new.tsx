export { DeliveryMethodForm as default } from "@/components/settings/delivery-method-form"
