export { CustomerScreen as default } from "@/components/customers/customer-screen"
