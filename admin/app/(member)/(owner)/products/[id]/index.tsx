export { ProductScreen as default } from "@/components/products/product-screen"
