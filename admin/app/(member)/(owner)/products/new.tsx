export { ProductForm as default } from "@/components/products/product-form"
