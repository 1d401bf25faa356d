import type { Page } from "@chat-orders/common/schemas/envelope"
import { type AxiosRequestConfig, create } from "axios"
import { language } from "@/lib/i18n"
import { recheckConnection } from "./connection"
import { type CallFailure, toFailure } from "./failure"
import { serverAddress } from "./server-address"

const CALL_TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 180_000

type Bearer = { token: string; onExpired: (refusal: CallFailure) => void }

let bearer: Bearer | null = null

export function setBearer(next: Bearer | null): void {
  bearer = next
}

const http = create({
  headers: { "Accept-Language": language },
  transitional: { clarifyTimeoutError: true },
})

/** `token` is for a session other than the present one. */
type Request = AxiosRequestConfig & { token?: string }

/** One call to the server. It rejects only with a `CallFailure`. */
async function call<Answer>({
  token = bearer?.token,
  ...request
}: Request): Promise<Answer> {
  try {
    const response = await http.request<Answer>({
      baseURL: serverAddress(),
      timeout: CALL_TIMEOUT_MS,
      ...request,
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...request.headers,
      },
    })
    return response.data
  } catch (error) {
    const failure = toFailure(error)
    // A late refusal of an earlier token must not end the present session.
    if (failure.status === 401 && token === bearer?.token) {
      bearer?.onExpired(failure)
    }
    if (failure.status === 0 && !request.signal?.aborted) recheckConnection()
    throw failure
  }
}

type Options = Pick<
  Request,
  "params" | "headers" | "signal" | "responseType" | "timeout" | "token"
>

export const api = {
  get: <Answer>(url: string, options?: Options): Promise<Answer> =>
    call({ url, ...options }),
  post: <Answer>(
    url: string,
    data?: object,
    options?: Options,
  ): Promise<Answer> => call({ method: "POST", url, data, ...options }),
  put: <Answer>(url: string, data: object): Promise<Answer> =>
    call({ method: "PUT", url, data }),
  patch: <Answer>(
    url: string,
    data: object,
    options?: Options,
  ): Promise<Answer> => call({ method: "PATCH", url, data, ...options }),
  delete: (url: string): Promise<void> => call({ method: "DELETE", url }),
  upload: <Answer>(url: string, data: FormData): Promise<Answer> =>
    call({
      method: "POST",
      url,
      data,
      // Android refuses a FormData body under axios's default content type.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: UPLOAD_TIMEOUT_MS,
    }),
}

/** Where in a list to read, and a way to abandon the read. */
export type PageRequest = {
  cursor?: string
  limit?: number
  signal?: AbortSignal
}

export function readPage<Item>(
  url: string,
  filter: object,
  { signal, ...place }: PageRequest,
): Promise<Page<Item>> {
  return api.get(url, { params: { ...filter, ...place }, signal })
}
