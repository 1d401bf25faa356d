import * as account from "../controllers/account.controller"
import { addressOf, allowAtMost } from "../middleware/rate-limit"
import { type Route, route } from "./route"

// The tightest limit is for one password from one place, so that a stranger's
// guesses do not lock its owner out.
const failures = { minutes: 15, countOnly: 401 }
const signInLimits = [
  allowAtMost({ ...failures, limit: 100, key: addressOf }),
  allowAtMost({ ...failures, limit: 100, key: account.guessedAt }),
  allowAtMost({
    ...failures,
    limit: 10,
    key: async (req) => `${addressOf(req)} ${await account.guessedAt(req)}`,
  }),
]
const passwordLimit = allowAtMost({ minutes: 15, limit: 30, countOnly: 400 })

export const accountRoutes: Route[] = [
  route("POST /auth/sign-in", "public", account.signIn, {
    after: signInLimits,
  }),
  route("POST /auth/sign-out", "member", account.signOut),
  route("POST /auth/password", "member", account.changePassword, {
    before: [passwordLimit],
  }),
  route("GET /me", "member", account.profile),
  route("GET /me/app-link", "member", account.appLink),
  route("GET /members", "owner", account.listMembers),
  route("POST /members", "owner", account.addStaff),
  route("POST /members/:id/password", "owner", account.setStaffPassword),
  route("DELETE /members/:id", "owner", account.removeStaff),
]
