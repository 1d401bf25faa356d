import { execFileSync } from "node:child_process"
import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll } from "vitest"

/** A self-signed certificate for "localhost", which lasts as long as the file's tests. */
export function makeCertificate() {
  const cwd = mkdtempSync(join(tmpdir(), "chat-orders-tls-"))
  afterAll(() => rmSync(cwd, { recursive: true }))
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes
    -subj /CN=localhost -addext subjectAltName=DNS:localhost -keyout key.pem -out cert.pem`
  execFileSync("openssl", request.split(/\s+/), { cwd, stdio: "ignore" })
  const path = join(cwd, "cert.pem")
  return {
    path,
    cert: readFileSync(path),
    key: readFileSync(join(cwd, "key.pem")),
  }
}
