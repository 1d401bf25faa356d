export { ImportScreen as default } from "@/components/products/import-screen"
