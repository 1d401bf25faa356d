import {
  type Failure,
  failureSchema,
} from "@chat-orders/common/schemas/envelope"
import { isAxiosError } from "axios"
import { t } from "@/lib/i18n"

/** Why a call failed, with a `message` that is fit to show. */
export class CallFailure extends Error {
  constructor(
    /** The server's answer, or one made here with the code `offline`, `unreachable`, `timeout` or `unexpected`. */
    readonly body: Failure,
    /** The HTTP status, or 0 where no answer came. */
    readonly status = 0,
  ) {
    super(body.message)
  }

  get code(): string {
    return this.body.code
  }

  /** Whether the same call may well succeed a moment later. */
  get retryable(): boolean {
    return this.status >= 500 || (this.status === 0 && this.code !== "offline")
  }
}

export function offlineFailure(): CallFailure {
  return new CallFailure({ code: "offline", message: t("common.connect") })
}

export function toFailure(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error
  const unexpected = { code: "unexpected", message: t("common.wentWrong") }
  if (!isAxiosError(error)) return new CallFailure(unexpected)
  if (error.response) {
    const { data, status } = error.response
    return new CallFailure(
      failureSchema.safeParse(data).data ?? unexpected,
      status,
    )
  }
  return new CallFailure(
    error.code === "ETIMEDOUT"
      ? { code: "timeout", message: t("common.timedOut") }
      : { code: "unreachable", message: t("common.unreachable") },
  )
}
