export { CustomersScreen as default } from "@/components/customers/customers-screen"
