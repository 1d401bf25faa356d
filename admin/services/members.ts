import type {
  AppLink,
  Member,
  NewMember,
  PasswordChange,
  Session,
} from "@chat-orders/common/schemas/account"
import type { Page } from "@chat-orders/common/schemas/envelope"
import { api } from "./client"

export const membersApi = {
  list: async (): Promise<Member[]> =>
    (await api.get<Page<Member>>("/members")).items,
  appLink: (): Promise<AppLink> => api.get("/me/app-link"),
  add: (member: NewMember): Promise<Member> => api.post("/members", member),
  remove: (id: string): Promise<void> => api.delete(`/members/${id}`),
  setPassword: (id: string, password: string): Promise<void> =>
    api.post(`/members/${id}/password`, { password }),
  changeOwnPassword: (change: PasswordChange): Promise<Session> =>
    api.post("/auth/password", change),
}
