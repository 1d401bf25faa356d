export { OrderScreen as default } from "@/components/order/order-screen"
