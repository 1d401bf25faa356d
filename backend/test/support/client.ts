import { settings } from "../../src/lib/settings"

/**
 * Calls the server over HTTP and answers `{status, body, headers}`. An object
 * is sent as JSON. Redirects are not followed.
 */
export function client(token?, origin?) {
  const call = async (method, path, body?, headers = {}) => {
    const plain = body?.constructor === Object
    const base = origin ?? `http://127.0.0.1:${settings.port}`
    const response = await fetch(base + path, {
      method,
      redirect: "manual",
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(plain && { "content-type": "application/json" }),
        ...headers,
      },
      body: plain ? JSON.stringify(body) : body,
    })
    const type = response.headers.get("content-type") ?? ""
    const bytes = Buffer.from(await response.arrayBuffer())
    const text = type.startsWith("image/") ? bytes : bytes.toString()
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes("json") && text ? JSON.parse(text) : text,
    }
  }
  return {
    token,
    call,
    get: (path, headers?) => call("GET", path, undefined, headers),
    post: (path, body?, headers?) => call("POST", path, body, headers),
    put: (path, body) => call("PUT", path, body),
    patch: (path, body) => call("PATCH", path, body),
    delete: (path) => call("DELETE", path),
  }
}

/** The body of a call that is only there to arrange a test. */
export async function ok(call) {
  const { status, body } = await call
  if (status >= 400) throw new Error(`${status}: ${JSON.stringify(body)}`)
  return body
}

/** A multipart form. Buffers become files. */
export function form(fields) {
  const data = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) data.append(name, new Blob([value]), "upload")
    else if (value !== undefined) data.append(name, value)
  }
  return data
}
