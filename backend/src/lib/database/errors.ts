const PRISMA_CODES: Record<string, string> = { P2002: "23505", P2003: "23503" }

const VIOLATIONS = { unique: "23505", foreign_key: "23503", check: "23514" }

type DatabaseError = {
  code?: string
  message?: string
  cause?: { originalCode?: string; originalMessage?: string }
  meta?: { code?: string; message?: string; driverAdapterError?: DatabaseError }
}

/** What PostgreSQL itself said, however Prisma wrapped it. */
function unwrap(error: unknown): { state?: string; message: string } {
  const { code, message = "", cause, meta } = (error ?? {}) as DatabaseError
  const original = meta?.driverAdapterError?.cause ?? cause
  return {
    state:
      original?.originalCode ?? meta?.code ?? PRISMA_CODES[code ?? ""] ?? code,
    message: original?.originalMessage ?? meta?.message ?? message,
  }
}

/** PostgreSQL's five-character error code. */
export function sqlState(error: unknown): string | undefined {
  return unwrap(error).state
}

/** Whether a constraint of this kind, and of this name if given, refused a row. */
export function violates(
  error: unknown,
  kind: keyof typeof VIOLATIONS,
  name?: string,
): boolean {
  const { state, message } = unwrap(error)
  if (state !== VIOLATIONS[kind]) return false
  // Prisma keeps the name only in the message, whose quotes vary by language.
  return !name || message.split(/\W+/).includes(name)
}

export function isDiskFull(error: unknown): boolean {
  return ["53100", "ENOSPC"].includes(sqlState(error) ?? "")
}

/** The database is down or out of reach, through no fault of a request. */
export function isOutage(error: unknown): boolean {
  const { message = "" } = (error ?? {}) as DatabaseError
  return (
    /^(08|53|57P|58|P10|P2024|P2028|P2037|ECONN|EPIPE)/.test(
      sqlState(error) ?? "",
    ) ||
    // pg and its adapter report a lost connection in words alone.
    /Connection terminated|connection error|timeout exceeded|reach database|closed the connection/i.test(
      message,
    )
  )
}
