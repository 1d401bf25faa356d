export { CatalogueScreen as default } from "@/components/products/catalogue-screen"
