// What the owner is told of the link, in the app and in WordPress.
import { limits } from "@chat-orders/common/rules/limits"
import type {
  ItemProblem,
  Website,
  WebsiteStatus,
} from "@chat-orders/common/schemas/website"
import type { Language, Wording } from "@chat-orders/common/words/language"
import { db } from "../../../lib/database/connection"
import { jsonList, select, sql } from "../../../lib/database/sql"
import { settings } from "../../../lib/settings"
import { isLinked } from "./linked"

type ProblemRow = Omit<ItemProblem, "reason"> & { stock: number | null }
type Row = Omit<Website, "problems"> & { problems: ProblemRow[] }

function reasonFor({ problem, stock }: ProblemRow): Wording {
  return {
    unclear: {
      en: "It may be a product that the shop already has. Choose which in the app",
      th: "อาจเป็นสินค้าที่ร้านมีอยู่แล้ว โปรดเลือกในแอปว่าเป็นรายการใด",
    },
    no_price: {
      en: "It has no usable price. Give it one on the website",
      th: "ยังไม่มีราคาที่ใช้ได้ โปรดตั้งราคาที่เว็บไซต์",
    },
    no_name: {
      en: "It has no name. Give it one on the website",
      th: "ยังไม่มีชื่อ โปรดตั้งชื่อที่เว็บไซต์",
    },
    count_differs: {
      en: `The website had ${stock}, and now shows the app's count. Check the shelf`,
      th: `เดิมเว็บไซต์มี ${stock} ชิ้น ตอนนี้แสดงจำนวนของแอปแทน โปรดตรวจนับของจริง`,
    },
    uncounted: {
      en: "It has no count of its own, so only the website sells it. Count it in the app",
      th: "ยังไม่มีจำนวนสต็อกของตัวเอง จึงขายได้เฉพาะบนเว็บไซต์ โปรดนับสต็อกในแอป",
    },
  }[problem]
}

const PROBLEMS = sql`
  SELECT id, sku, name, variant, problem, stock, product_id,
    ${jsonList(sql`
      SELECT id, sku, name, variant FROM products p
      WHERE id = ANY(i.candidates) AND NOT ${isLinked(sql`p.id`)}
      ORDER BY position`)} AS candidates
  FROM website_items i WHERE shop_id = w.shop_id AND problem IS NOT NULL
  ORDER BY problem, name, variant, id LIMIT ${limits.pageSize}`

const SHORT_SALES = sql`
  SELECT id, number, iso(short_at) AS short_at,
    ${jsonList(sql`
      SELECT product_id, sku, name, variant, qty
      FROM jsonb_to_recordset(o.short) AS line (product_id uuid, qty int)
      JOIN products p ON p.id = product_id ORDER BY name, position`)} AS lines
  FROM website_orders o WHERE shop_id = w.shop_id AND short_at IS NOT NULL
  ORDER BY o.short_at DESC LIMIT ${limits.pageSize}`

export async function readStatus(
  shopId: string,
  language: Language,
): Promise<WebsiteStatus> {
  const [row] = await select<Row>(
    db,
    sql`
      SELECT address, iso(last_called_at) AS last_called_at, counts.*,
        ${jsonList(PROBLEMS)} AS problems, ${jsonList(SHORT_SALES)} AS short_sales
      FROM websites w, LATERAL (
        SELECT count(*) FILTER (WHERE state = 'linked')::int AS linked_count,
          count(problem)::int AS problem_count
        FROM website_items WHERE shop_id = w.shop_id
      ) counts
      WHERE shop_id = ${shopId}::uuid`,
  )
  const server_url = settings.hasPublicUrl ? settings.publicUrl : null
  if (!row) return { server_url, website: null }
  const problems = row.problems.map((found) => {
    const { stock: _, ...problem } = found
    return { ...problem, reason: reasonFor(found)[language] }
  })
  return { server_url, website: { ...row, problems } }
}
