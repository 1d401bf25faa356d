import { pino } from "pino"
import { sqlState } from "./database/errors"
import { OperatorError } from "./operator-error"

/**
 * An error's message can quote a row or a request, and so a customer's
 * details. Only its kind and its place in the code are logged, unless it was
 * written for the operator.
 */
function withoutMessage(error: unknown): object {
  if (error instanceof OperatorError) return { message: error.message }
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.name,
    code: sqlState(error) ?? (error as NodeJS.ErrnoException).code,
    stack: error.stack
      ?.split("\n")
      .filter((line) => line.startsWith("    at "))
      .map((line) => line.trim()),
  }
}

/** Always pass a message beside `err`, or pino falls back on the error's. */
export const log = pino(
  {
    base: undefined,
    serializers: { err: withoutMessage },
    timestamp: pino.stdTimeFunctions.isoTime,
  },
  process.stderr,
)
