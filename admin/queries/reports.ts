import type { DayFigures } from "@chat-orders/common/schemas/report"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { Days } from "@/lib/days"
import { saveCsv } from "@/lib/save-csv"
import { type Book, reportsApi } from "@/services/reports"
import { transient } from "./paged"
import { useWrite, type Write } from "./write"

export function useDayFigures(day: string): UseQueryResult<DayFigures> {
  return useQuery({
    queryKey: ["orders", "day", day],
    queryFn: () => reportsApi.day(day),
    ...transient,
  })
}

export function useExport(book: Book): Write<Days> {
  return useWrite({
    send: async (days: Days) => {
      const span =
        days.from === days.to ? days.to : `${days.from}-to-${days.to}`
      saveCsv(await reportsApi.csv(book, days), `${book}-${span}.csv`)
    },
    changes: [],
  })
}
