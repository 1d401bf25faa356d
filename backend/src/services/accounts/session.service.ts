import jwt from "jsonwebtoken"
import { LRUCache } from "lru-cache"
import type {
  Member,
  Profile,
  Session,
  SignInInput,
} from "@chat-orders/common/schemas/account"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { inBatches } from "../../lib/batches"
import { changes } from "../../lib/changes"
import { db, sessionKey } from "../../lib/database/connection"
import { jsonRow, prepared, sql } from "../../lib/database/sql"
import { passwordMatches } from "../../lib/passwords"
import { Refusal } from "../../lib/refusal"
import { randomToken, sha256 } from "../../lib/secrets"
import { settings } from "../../lib/settings"
import { SHOP_COLUMNS } from "./shop.service"

/** The signed-in member on whose behalf a service acts. */
export type Caller = Member & {
  shop: Shop
  session_hash: string
  catalogue_version: number
}

const SESSION_SECONDS = 30 * 24 * 3600

function signedOut(removed_members?: string[]): Refusal {
  return new Refusal(
    401,
    "signed_out",
    {
      en: "Your session has ended. Sign in again",
      th: "เซสชันหมดอายุ โปรดเข้าสู่ระบบอีกครั้ง",
    },
    { removed_members },
  )
}

type Claims = { sessionHash: string; memberId?: string }

/** The database has the expiry, so an expired token can still learn of a removal. */
function claimsIn(token: string): Claims {
  try {
    const { jti = "", sub } = jwt.verify(token, sessionKey, {
      algorithms: ["HS256"],
      ignoreExpiration: true,
    }) as jwt.JwtPayload
    return { sessionHash: sha256(jti), memberId: sub }
  } catch {
    throw signedOut()
  }
}

/** Checking a signature is slow. */
const checkedTokens = new LRUCache<string, Claims>({
  max: 1000,
  memoMethod: claimsIn,
})

/** It names a removed member, whose device then erases their drafts. */
async function whyEnded({ memberId: id }: Claims): Promise<Refusal> {
  const removed =
    id && (await db.member.count({ where: { id, removed_at: { not: null } } }))
  return signedOut(removed ? [id] : undefined)
}

async function readCaller(token: string): Promise<Caller> {
  const claims = checkedTokens.memo(token)
  const [row] = await prepared<{ caller: Caller | null }>(
    db,
    sql`SELECT ${jsonRow(sql`
      SELECT m.id, m.shop_id, m.role, m.name, u.email,
        iso(m.created_at) AS created_at, s.token_hash AS session_hash,
        shops.catalogue_version, ${jsonRow(sql`SELECT ${SHOP_COLUMNS}`)} AS shop
      FROM sessions s
      JOIN members m ON m.id = s.member_id AND m.removed_at IS NULL
      JOIN users u ON u.id = m.auth_user_id
      JOIN shops ON shops.id = m.shop_id
      WHERE s.token_hash = ${claims.sessionHash} AND s.expires_at > now()`)} AS caller`,
  )
  if (!row?.caller) throw await whyEnded(claims)
  return row.caller
}

const nextReading = inBatches<object, Caller>(
  Infinity,
  async (waiting, token) => {
    const caller = await readCaller(token)
    for (const { resolve } of waiting) resolve(caller)
  },
)

/**
 * Asks the database after each request has arrived, so that an ended session
 * ends at once. A session's requests that arrive together share the answer.
 */
export function callerFor(token: string): Promise<Caller> {
  return nextReading(token, {})
}

export function profileOf(caller: Caller): Profile {
  const { id, shop_id, role, name, email, created_at, shop } = caller
  return {
    member: { id, shop_id, role, name, email, created_at },
    shop,
    server: {
      sends_email: settings.sendsEmail,
      takes_online_payment: settings.takesOnlinePayment,
      has_public_url: settings.hasPublicUrl,
    },
  }
}

/** Only a hash is stored, so a backup lets nobody make a token. */
export async function openSession(member_id: string): Promise<Session> {
  const jwtid = randomToken()
  const expires_at = new Date(Date.now() + SESSION_SECONDS * 1000)
  await db.session.create({
    data: { token_hash: sha256(jwtid), member_id, expires_at },
  })
  const token = jwt.sign({}, sessionKey, {
    jwtid,
    subject: member_id,
    expiresIn: SESSION_SECONDS,
  })
  return { token, ...profileOf(await callerFor(token)) }
}

/** Differs for each password that the account is given, on whichever server. */
export async function passwordStamp(email: string): Promise<string> {
  const user = await db.user.findUnique({ where: { email } })
  return sha256(`${email} ${user?.password_hash}`)
}

export async function signIn({
  email,
  password,
}: SignInInput): Promise<Session> {
  const user = await db.user.findUnique({
    where: { email },
    include: { members: true },
  })
  if (!(await passwordMatches(password, user?.password_hash))) {
    throw new Refusal(401, "bad_credentials", {
      en: "Wrong email or password",
      th: "อีเมลหรือรหัสผ่านไม่ถูกต้อง",
    })
  }
  const member = user?.members.find(({ removed_at }) => !removed_at)
  if (!member) {
    throw new Refusal(
      403,
      "no_shop",
      {
        en: "No shop linked to this account",
        th: "บัญชีนี้ยังไม่ได้ผูกกับร้านค้า",
      },
      { removed_members: user?.members.map(({ id }) => id) },
    )
  }
  return openSession(member.id)
}

export async function signOut(caller: Caller): Promise<void> {
  await db.session.deleteMany({ where: { token_hash: caller.session_hash } })
  changes.emit("sessionsEnded", caller.shop_id)
}

export async function dropExpiredSessions(): Promise<void> {
  await db.session.deleteMany({ where: { expires_at: { lt: new Date() } } })
}
