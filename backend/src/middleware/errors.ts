import type { ErrorRequestHandler, Request } from "express"
import { isDiskFull, isOutage } from "../lib/database/errors"
import { log } from "../lib/log"
import { notFound, Refusal } from "../lib/refusal"
import { languageOf } from "./language"

/** What to tell the client of any error. Our own faults are logged here. */
export function toRefusal(error: unknown, req: Request): Refusal {
  if (error instanceof Refusal) return error
  // Express and its body readers mark a request's own faults with a status.
  const { status = 500 } = error as { status?: number }
  if (status === 404) return notFound()
  if (status === 413) {
    return new Refusal(413, "too_large", {
      en: "This request is too large",
      th: "ข้อมูลที่ส่งมีขนาดใหญ่เกินไป",
    })
  }
  if (status < 500) {
    return new Refusal(400, "unreadable", {
      en: "This request could not be read",
      th: "อ่านข้อมูลที่ส่งมาไม่ได้",
    })
  }
  // The route's pattern, never its URL, which can hold a token.
  const route = `${req.method} ${req.route?.path}`
  log.error({ err: error, route }, "request failed")
  if (isDiskFull(error)) {
    return new Refusal(503, "disk_full", {
      en: "The server's disk is full, so nothing can be saved. Free some space and try again",
      th: "พื้นที่ดิสก์ของเซิร์ฟเวอร์เต็ม จึงบันทึกไม่ได้ โปรดเพิ่มพื้นที่แล้วลองอีกครั้ง",
    })
  }
  return isOutage(error)
    ? new Refusal(503, "unavailable", {
        en: "The shop's database is unavailable. Try again shortly",
        th: "ฐานข้อมูลของร้านไม่พร้อมใช้งาน โปรดลองใหม่อีกสักครู่",
      })
    : new Refusal(500, "server_error", {
        en: "Something went wrong on the server",
        th: "เกิดข้อผิดพลาดที่เซิร์ฟเวอร์",
      })
}

export const answerError: ErrorRequestHandler = (error, req, res, _next) => {
  const refusal = toRefusal(error, req)
  if (res.headersSent) return void res.destroy()
  res.status(refusal.status).json(refusal.toFailure(languageOf(req)))
}
