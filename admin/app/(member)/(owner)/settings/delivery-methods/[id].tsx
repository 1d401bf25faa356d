export { EditDeliveryMethodScreen as default } from "@/components/settings/delivery-method-form"
