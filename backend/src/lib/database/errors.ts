const PRISMA_CODES: Record<string, string> = { P2002: "23505", P2003: "23503" }

type DatabaseError = {
  code?: string
  message?: string
  cause?: { originalCode?: string; kind?: string }
  meta?: { code?: string; driverAdapterError?: DatabaseError }
}

/** PostgreSQL's five-character error code, however Prisma wrapped it. */
export function sqlState(error: unknown): string | undefined {
  const { code, cause, meta } = (error ?? {}) as DatabaseError
  return (
    (meta?.driverAdapterError?.cause ?? cause)?.originalCode ??
    meta?.code ??
    PRISMA_CODES[code ?? ""] ??
    code
  )
}

export function violates(
  error: unknown,
  constraint: "unique" | "foreign_key" | "check",
): boolean {
  const states = { unique: "23505", foreign_key: "23503", check: "23514" }
  return sqlState(error) === states[constraint]
}

export function isDiskFull(error: unknown): boolean {
  return sqlState(error) === "53100"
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
