import type { Failure } from "@chat-orders/common/schemas/envelope"
import type { Language, Wording } from "@chat-orders/common/words/language"

type Extras = Omit<Failure, "code" | "message" | "fields"> & {
  /** The dotted path of the one field at fault. */
  field?: string
  /** Problems already worded in the request's language. */
  fields?: Failure["fields"]
}

/** A request that we decline, with the reason in words for people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    private readonly extras: Extras = {},
  ) {
    super(wording.en)
  }

  toFailure(language: Language): Failure {
    const { field, ...extras } = this.extras
    const message = this.wording[language]
    const fields = field ? { [field]: message } : undefined
    return { code: this.code, message, fields, ...extras }
  }
}

export function notFound(): Refusal {
  return new Refusal(404, "not_found", { en: "Not found", th: "ไม่พบข้อมูล" })
}

/** The record, or a 404. Another shop's record is one that does not exist. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw notFound()
  return row
}

export function badField(field: string, wording: Wording): Refusal {
  return new Refusal(400, "invalid", wording, { field })
}
