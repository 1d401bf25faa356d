import type {
  Member,
  NewMember,
  PasswordChange,
  Session,
} from "@chat-orders/common/schemas/account"
import type { Member as MemberRow } from "../../generated/prisma/client"
import { announce, changes } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { select, sql } from "../../lib/database/sql"
import { hashPassword, passwordMatches } from "../../lib/passwords"
import { badField, found, Refusal } from "../../lib/refusal"
import { type Caller, openSession } from "./session.service"

function toMember(row: MemberRow, email: string): Member {
  const { id, shop_id, role, name, created_at } = row
  return {
    id,
    shop_id,
    role,
    name,
    email,
    created_at: created_at.toISOString(),
  }
}

export async function listMembers(shop_id: string): Promise<Member[]> {
  const members = await db.member.findMany({
    where: { shop_id, removed_at: null },
    include: { user: { select: { email: true } } },
    orderBy: { created_at: "asc" },
  })
  return members.map((member) => toMember(member, member.user.email))
}

/** An account that belongs to no shop is taken over, with the new password. */
export async function enrolMember(
  tx: Tx,
  shop_id: string,
  role: Member["role"],
  { name, email, password }: NewMember,
): Promise<Member> {
  const [user] = await select<{ id: string }>(
    tx,
    sql`
      INSERT INTO users (email, password_hash)
      VALUES (${email}, ${await hashPassword(password)})
      ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
      RETURNING id`,
  )
  const auth_user_id = found(user).id
  if (await tx.member.count({ where: { auth_user_id, removed_at: null } })) {
    throw new Refusal(
      409,
      "email_taken",
      { en: "This email already has an account", th: "อีเมลนี้มีบัญชีอยู่แล้ว" },
      { field: "email" },
    )
  }
  const member = await tx.member.create({
    data: {
      shop_id,
      auth_user_id,
      role,
      name: name ?? email.replace(/@.*/, ""),
    },
  })
  return toMember(member, email)
}

export async function addStaff(
  shopId: string,
  input: NewMember,
): Promise<Member> {
  const member = await db.$transaction((tx) =>
    enrolMember(tx, shopId, "staff", input),
  )
  announce(shopId, "settings")
  return member
}

async function findStaff(shop_id: string, id: string): Promise<MemberRow> {
  const member = found(
    await db.member.findFirst({ where: { id, shop_id, removed_at: null } }),
  )
  if (member.role === "staff") return member
  throw new Refusal(409, "is_owner", {
    en: "This is the owner's account",
    th: "บัญชีนี้เป็นของเจ้าของร้าน",
  })
}

/** The member stays on record, since orders and timelines name them. */
export async function removeStaff(shopId: string, id: string): Promise<void> {
  await findStaff(shopId, id)
  await db.member.update({
    where: { id },
    data: { removed_at: new Date(), sessions: { deleteMany: {} } },
  })
  changes.emit("sessionsEnded", shopId)
  announce(shopId, "settings")
}

async function replacePassword(id: string, password: string): Promise<void> {
  const { shop_id } = await db.member.update({
    where: { id },
    data: {
      user: { update: { password_hash: await hashPassword(password) } },
      sessions: { deleteMany: {} },
    },
  })
  changes.emit("sessionsEnded", shop_id)
}

export async function setStaffPassword(
  shopId: string,
  id: string,
  password: string,
): Promise<void> {
  await findStaff(shopId, id)
  await replacePassword(id, password)
}

/** For the operator's command. False where no member has that email. */
export async function setPasswordByEmail(
  email: string,
  password: string,
): Promise<boolean> {
  const member = await db.member.findFirst({
    where: { removed_at: null, user: { email } },
  })
  if (member) await replacePassword(member.id, password)
  return Boolean(member)
}

/** Ends all of the caller's sessions, and answers with a new one. */
export async function changeOwnPassword(
  caller: Caller,
  { current_password, new_password }: PasswordChange,
): Promise<Session> {
  const user = await db.user.findUnique({ where: { email: caller.email } })
  if (!(await passwordMatches(current_password, user?.password_hash))) {
    throw badField("current_password", {
      en: "This is not your current password",
      th: "รหัสผ่านปัจจุบันไม่ถูกต้อง",
    })
  }
  await replacePassword(caller.id, new_password)
  return openSession(caller.id)
}
