import { vi } from "vitest"

// Real bcrypt at its lowest cost, since every test opens a shop and signs in.
vi.mock("bcrypt", async (original) => {
  const { default: bcrypt } = await original()
  return {
    default: { ...bcrypt, hash: (password) => bcrypt.hash(password, 4) },
  }
})
