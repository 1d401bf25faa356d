import { ownerOnly } from "@/components/owner-only"
import EditProductScreen from "./[id]/edit"
import ProductScreen from "./[id]/index"
import ImportScreen from "./import"
import CatalogueScreen from "./index"
import NewProductScreen from "./new"

export const productRoutes = {
  screenLayout: ownerOnly,
  screens: {
    Products: { screen: CatalogueScreen, linking: "products" },
    NewProduct: { screen: NewProductScreen, linking: "products/new" },
    ImportProducts: { screen: ImportScreen, linking: "products/import" },
    Product: { screen: ProductScreen, linking: "products/:id" },
    EditProduct: { screen: EditProductScreen, linking: "products/:id/edit" },
  },
}
