import type { Request, RequestHandler } from "express"
import { ipKeyGenerator, rateLimit } from "express-rate-limit"
import { Refusal } from "../lib/refusal"

type Allowance = {
  limit: number
  minutes: number
  /** What is counted apart. By default, the network address. */
  key?: (req: Request) => string | Promise<string>
  /** Count only the requests that were answered with this status. */
  countOnly?: number
}

export function addressOf(req: Request): string {
  return ipKeyGenerator(req.ip ?? "")
}

/** Counted by each server process on its own. */
export function allowAtMost(allowance: Allowance): RequestHandler {
  const { limit, minutes, key = addressOf, countOnly } = allowance
  return rateLimit({
    limit,
    windowMs: minutes * 60_000,
    keyGenerator: key,
    skipSuccessfulRequests: countOnly !== undefined,
    requestWasSuccessful: (_req, res) => res.statusCode !== countOnly,
    legacyHeaders: false,
    standardHeaders: true,
    validate: false,
    handler: (_req, _res, next) =>
      next(
        new Refusal(429, "too_often", {
          en: `Too many attempts. Try again in ${minutes} minutes`,
          th: `ลองหลายครั้งเกินไป โปรดลองใหม่ในอีก ${minutes} นาที`,
        }),
      ),
  })
}
