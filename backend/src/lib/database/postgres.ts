import { OperatorError } from "../operator-error"
import type { Engine } from "./embedded"
import { SESSION_OPTIONS } from "./options"

/** Long enough to wait out the largest import on a single connection. */
export const PATIENCE_MS = 120_000

const SET_OPTIONS = SESSION_OPTIONS.map((option) => `SET ${option};`).join("")

export function postgresEngine(connectionString: string): Engine {
  return {
    poolConfig: {
      connectionString,
      // PgBouncer refuses or drops options that come with the connection.
      onConnect: (client) => client.query(SET_OPTIONS),
      max: 12,
      keepAlive: true,
      connectionTimeoutMillis: PATIENCE_MS,
    },
    stop: async () => {},
  }
}

/** By an error's code and message. The first that matches is the cure. */
const CURES: [RegExp, string][] = [
  [
    /^ERR_TLS_CERT_ALTNAME_INVALID/,
    "Put the host name that the certificate has in DATABASE_URL.",
  ],
  [
    /^CERT_(HAS_EXPIRED|NOT_YET_VALID)/,
    "Check this computer's clock, or have the certificate renewed.",
  ],
  [
    /^\w*(SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER))|^(ENOENT|EACCES).* open /,
    "Download your database host's CA certificate, and end DATABASE_URL with ?sslmode=verify-full&sslrootcert=/path/to/ca.pem",
  ],
  [
    /no encryption|SSL (off|required)|sslmode=require/,
    "If the database takes only encrypted connections, end DATABASE_URL with ?sslmode=verify-full. Otherwise have it allow this computer's address.",
  ],
  [
    /does not support SSL/,
    "Turn on TLS in the database or, on a private network, take sslmode out of DATABASE_URL.",
  ],
  [/pg_hba\.conf/, "Have the database allow this computer's address."],
  [
    /^28|^ERR_INVALID_URL|authentication failed|SASL|URI malformed/,
    "Check the user and password, and percent-encode any @ : / ? # or % in them.",
  ],
  [
    /^3D000|no such database|database .* does not exist/,
    "Create the database, or correct its name.",
  ],
  [
    /^42501/,
    "Connect as the owner of the database and its tables, or have its owner run: GRANT ALL ON DATABASE <database> TO <user>; GRANT ALL ON SCHEMA public TO <user>;",
  ],
  [/^25006/, "Connect to the primary server, and not to a read-only replica."],
  [
    /^(E[A-Z_]+|08...) |timeout/,
    "Check the host and port, and that PostgreSQL is running.",
  ],
]

/** Says what to do about a database that could not be opened, if that is known. */
export function withCure(error: unknown): unknown {
  if (error instanceof OperatorError) return error
  const { code, message } = error as NodeJS.ErrnoException
  const [, cure] = CURES.find(([sign]) => sign.test(`${code} ${message}`)) ?? []
  if (!cure) return error
  return new OperatorError(
    `DATABASE_URL leads to no usable database: ${message || code}\n${cure}`,
  )
}
