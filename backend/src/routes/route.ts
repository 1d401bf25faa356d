import express, {
  type ErrorRequestHandler,
  type RequestHandler,
  type Router,
} from "express"
import { limits } from "@chat-orders/common/rules/limits"
import type { Action, Contract } from "../controllers/action"
import { type Access, guards } from "../middleware/access"
import { readUpload } from "../middleware/upload"

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE"

type Extras = {
  /** Runs after the guard, before the body is read. */
  before?: RequestHandler[]
  /** Runs once the body is read. */
  after?: RequestHandler[]
  /** Answers this route's errors, where JSON will not do. */
  onError?: ErrorRequestHandler
}

export type Route = Extras & {
  method: Lowercase<Method>
  path: string
  access: Access
  action: Action
}

export function route(
  call: `${Method} /${string}`,
  access: Access,
  action: Action,
  extras: Extras = {},
): Route {
  const [method, path] = call.split(" ") as [Method, string]
  const lowered = method.toLowerCase() as Route["method"]
  return { method: lowered, path, access, action, ...extras }
}

// Whatever type it claims: a body that went unread would drop its `revision`.
const readJson = express.json({ limit: limits.jsonBytes, type: () => true })
const readForm = express.urlencoded({ limit: "16kb" })

function bodyReaders({ body, form }: Contract): RequestHandler[] {
  if (!form) return body ? [readJson] : []
  return form === true ? [readForm] : [readForm, readUpload(form)]
}

export function toRouter(routes: Route[]): Router {
  const router = express.Router()
  for (const { method, path, access, action, ...extras } of routes) {
    router[method](
      path,
      ...guards[access],
      ...(extras.before ?? []),
      ...bodyReaders(action.contract),
      ...(extras.after ?? []),
      action.run,
      ...(extras.onError ? [extras.onError] : []),
    )
  }
  return router
}
