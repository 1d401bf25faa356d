import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi"
import { z } from "zod"
import { failureSchema } from "@chat-orders/common/schemas/envelope"
import manifest from "../../../package.json"
import { bodySchema, type Contract, successStatus } from "../controllers/action"
import type { Access } from "../middleware/access"
import type { Route } from "./route"

const ACCESS_NOTES: Record<Access, string> = {
  public: "Needs no token.",
  member: "Needs a member's session token.",
  owner: "Needs an owner's session token.",
  storefront: "Needs a storefront key.",
}

type Request = NonNullable<RouteConfig["request"]>

function describeBody(contract: Contract): Request["body"] {
  const { form } = contract
  const schema = bodySchema(contract)
  if (typeof form === "object") {
    const file = z.string().meta({ format: "binary" }).optional()
    const fields = schema instanceof z.ZodObject ? schema.shape : {}
    const parts = z.object({ ...fields, [form.field]: file })
    return { content: { "multipart/form-data": { schema: parts } } }
  }
  const type = form ? "application/x-www-form-urlencoded" : "application/json"
  return schema && { content: { [type]: { schema } } }
}

function describe({ method, path, access, action }: Route): RouteConfig {
  const { contract } = action
  const { returns, sends } = contract
  return {
    method,
    path: path.replace(/:(\w+)/g, "{$1}"),
    description: ACCESS_NOTES[access],
    security: access === "public" ? [] : [{ bearer: [] }],
    request: {
      params: contract.params as Request["params"],
      query: contract.query as Request["query"],
      headers: contract.headers as Request["headers"],
      body: describeBody(contract),
    },
    responses: {
      [successStatus(contract)]: {
        description: "Success",
        content: {
          ...(returns && { "application/json": { schema: returns } }),
          ...(sends && { [sends]: { schema: { type: "string" } } }),
        },
      },
      default: {
        description: "Failure",
        content: { "application/json": { schema: failureSchema } },
      },
    },
  }
}

export function describeApi(routes: Route[]): object {
  return new OpenApiGeneratorV31([
    ...routes.map((route) => ({
      type: "route" as const,
      route: describe(route),
    })),
    {
      type: "component",
      componentType: "securitySchemes",
      name: "bearer",
      component: { type: "http", scheme: "bearer" },
    },
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: manifest.name, version: manifest.version },
  })
}
