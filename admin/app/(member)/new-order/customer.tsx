export { CustomerStep as default } from "@/components/new-order/customer-step"
