import type { Request, Response } from "express"
import type { z } from "zod"
import type { Country } from "@chat-orders/common/rules/phone"
import type { Language } from "@chat-orders/common/words/language"
import { parseInput } from "../lib/parse"
import { found } from "../lib/refusal"
import type { Admitted } from "../middleware/access"
import { languageOf } from "../middleware/language"
import type { Upload } from "../middleware/upload"
import type { Caller } from "../services/accounts/session.service"

/** A wire type whose moments may still be dates; JSON writes them out. */
export type Outgoing<Wire> = Wire extends object
  ? {
      [Key in keyof Wire]: Key extends `${string}_at`
        ? Wire[Key] | Date
        : Outgoing<Wire[Key]>
    }
  : Wire

/** What an action takes and gives. It also makes /openapi.json. */
export type Contract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Answer = unknown,
  Headers = unknown,
> = {
  params?: z.ZodType<Params>
  query?: z.ZodType<Query>
  headers?: z.ZodType<Headers>
  /** A schema, or one for each country where it reads phone numbers. */
  body?: z.ZodType<Body> | ((country: Country) => z.ZodType<Body>)
  /** The body is an HTML form, not JSON: plain, or multipart with a file. */
  form?: true | Upload
  returns?: z.ZodType<Answer>
  /** The media type of an answer that the handler sends by itself. */
  sends?: string
  /** By default 200, or 204 where there is no answer. */
  status?: number
}

type Input<Params, Query, Body, Headers> = {
  params: Params
  query: Query
  headers: Headers
  body: Body
  /** Behind the member and owner guards. */
  readonly caller: Caller
  /** Behind any guard. */
  readonly shopId: string
  language: Language
  req: Request
  res: Response
}

export type Action = {
  contract: Contract
  run: (req: Request, res: Response) => Promise<void>
}

export function successStatus(contract: Contract): number {
  return contract.status ?? (contract.returns || contract.sends ? 200 : 204)
}

export function bodySchema<Body>(
  { body }: Contract<unknown, unknown, Body>,
  country: Country = "TH",
): z.ZodType<Body> | undefined {
  return typeof body === "function" ? body(country) : body
}

/** Parses a request by its contract, and answers with what `handle` returns. */
export function action<Params, Query, Body, Headers, Answer = void>(
  contract: Contract<Params, Query, Body, Answer, Headers>,
  handle: (
    input: Input<Params, Query, Body, Headers>,
  ) => Promise<NoInfer<Outgoing<Answer>>> | NoInfer<Outgoing<Answer>>,
): Action {
  async function run(req: Request, res: Response): Promise<void> {
    const { caller, shopId } = res.locals as Admitted
    const language = languageOf(req)
    const read = <Part>(
      schema: z.ZodType<Part> | undefined,
      part: unknown,
    ): Part => (schema && parseInput(schema, part, language)) as Part

    res.status(successStatus(contract))
    const answer = await handle({
      // A malformed id names no record.
      params: found(
        contract.params
          ? contract.params.safeParse(req.params).data
          : ({} as Params),
      ),
      query: read(contract.query, contract.query && req.query),
      headers: read(contract.headers, req.headers),
      body: read(bodySchema(contract, caller?.shop.country), req.body ?? {}),
      get caller() {
        return found(caller)
      },
      get shopId() {
        return found(shopId)
      },
      language,
      req,
      res,
    })
    if (contract.returns) res.json(answer)
    else if (!contract.sends) res.end()
  }
  return { contract, run }
}
