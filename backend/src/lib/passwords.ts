import bcrypt from "bcrypt"
import { limits } from "@chat-orders/common/rules/limits"

const COST = 11

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, COST)
}

/** Takes as long without a hash, so that timing shows no account's existence. */
export async function passwordMatches(
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  if (hash && Buffer.byteLength(password) <= limits.passwordBytes) {
    return bcrypt.compare(password, hash)
  }
  await hashPassword(password)
  return false
}
