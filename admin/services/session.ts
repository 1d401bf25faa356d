import type {
  Profile,
  Session,
  SignInInput,
} from "@chat-orders/common/schemas/account"
import { api } from "./client"

export const sessionApi = {
  open: (input: SignInInput): Promise<Session> =>
    api.post("/auth/sign-in", input),
  close: (token: string): Promise<void> =>
    api.post("/auth/sign-out", undefined, { token }),
  profile: (): Promise<Profile> => api.get("/me"),
}
