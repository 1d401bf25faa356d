export { EditProductScreen as default } from "@/components/products/product-form"
