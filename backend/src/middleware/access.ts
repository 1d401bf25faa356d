import type { Request, RequestHandler, Response } from "express"
import { Refusal } from "../lib/refusal"
import { type Caller, callerFor } from "../services/accounts/session.service"
import { shopForKey } from "../services/storefront/storefront-key.service"

export type Access = "public" | "member" | "owner" | "storefront"

/** What the guards leave in `res.locals`. */
export type Admitted = { caller?: Caller; shopId?: string }

function bearerToken(req: Request): string {
  return /^Bearer (\S+)$/i.exec(req.get("authorization") ?? "")?.[1] ?? ""
}

function admit(res: Response, admitted: Admitted): void {
  Object.assign(res.locals, admitted)
}

const requireMember: RequestHandler = async (req, res, next) => {
  const caller = await callerFor(bearerToken(req))
  admit(res, { caller, shopId: caller.shop_id })
  next()
}

const requireOwner: RequestHandler = (_req, res, next) => {
  if ((res.locals as Admitted).caller?.role === "owner") return next()
  throw new Refusal(403, "owner_only", {
    en: "Only the shop owner can do this",
    th: "เฉพาะเจ้าของร้านเท่านั้น",
  })
}

const requireKey: RequestHandler = async (req, res, next) => {
  admit(res, { shopId: await shopForKey(bearerToken(req)) })
  next()
}

export const guards: Record<Access, RequestHandler[]> = {
  public: [],
  member: [requireMember],
  owner: [requireMember, requireOwner],
  storefront: [requireKey],
}
