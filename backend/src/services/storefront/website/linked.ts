import { type Sql, sql } from "../../../lib/database/sql"
import { Refusal } from "../../../lib/refusal"

/** Whether the website sells this product. Qualify the column: `p.id`. */
export function isLinked(productId: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM website_items link
    WHERE link.product_id = ${productId} AND link.state = 'linked')`
}

export function editedOnWebsite(): Refusal {
  return new Refusal(409, "linked_product", {
    en: "This product comes from your website. Change or delete it there",
    th: "สินค้านี้มาจากเว็บไซต์ของร้าน โปรดแก้ไขหรือลบที่เว็บไซต์",
  })
}
