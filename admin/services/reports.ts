import type { DayFigures } from "@chat-orders/common/schemas/report"
import type { Days } from "@/lib/days"
import { api } from "./client"

const EXPORT_TIMEOUT_MS = 180_000

export type Book = "orders" | "payments"

export const reportsApi = {
  day: (day: string): Promise<DayFigures> =>
    api.get("/reports/day", { params: { day } }),
  /** As bytes, since reading it as text would drop the byte order mark that Excel needs. */
  csv: (book: Book, days: Days): Promise<ArrayBuffer> =>
    api.get(`/exports/${book}.csv`, {
      params: days,
      responseType: "arraybuffer",
      timeout: EXPORT_TIMEOUT_MS,
    }),
}
