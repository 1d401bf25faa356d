import { pipeline } from "node:stream/promises"
import {
  dayFiguresSchema,
  dayQuery,
  periodQuery,
} from "@chat-orders/common/schemas/report"
import { readDayFigures } from "../services/reports/day-figures.service"
import {
  type Export,
  exportOrders,
  exportPayments,
} from "../services/reports/export.service"
import { type Action, action } from "./action"

export const day = action(
  { query: dayQuery, returns: dayFiguresSchema },
  ({ caller, query }) => readDayFigures(caller.shop, query.day),
)

function download(name: string, rows: Export): Action {
  return action(
    { query: periodQuery, sends: "text/csv" },
    ({ caller, query, res }) =>
      pipeline(rows(caller.shop, query), res.attachment(name)),
  )
}

export const orders = download("orders.csv", exportOrders)
export const payments = download("payments.csv", exportPayments)
