export { ProductsStep as default } from "@/components/new-order/products-step"
