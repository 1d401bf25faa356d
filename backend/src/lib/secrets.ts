import { hash, randomBytes } from "node:crypto"

/** 192 random bits as 32 characters that are safe in a URL. */
export function randomToken(): string {
  return randomBytes(24).toString("base64url")
}

export function sha256(data: string | Uint8Array): string {
  return hash("sha256", data, "base64url")
}
