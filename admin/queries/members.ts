import type {
  AppLink,
  Member,
  NewMember,
  PasswordChange,
} from "@chat-orders/common/schemas/account"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { renewSession } from "@/providers/session"
import { membersApi } from "@/services/members"
import { transient } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

const changes = ["settings"] as const

export function useStaff(): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: ["settings", "members"],
    queryFn: membersApi.list,
    select: (members) => members.filter(({ role }) => role === "staff"),
  })
}

export function useAppLink(): UseQueryResult<AppLink> {
  return useQuery({
    queryKey: ["app-link"],
    queryFn: membersApi.appLink,
    ...transient,
  })
}

export function useAddStaff(options?: WriteOptions<Member>): Write<NewMember> {
  return useWrite({ send: membersApi.add, changes }, options)
}

export function useRemoveStaff(options?: WriteOptions<void>): Write<string> {
  return useWrite({ send: membersApi.remove, changes }, options)
}

export function useSetStaffPassword(
  id: string,
  options?: WriteOptions<void>,
): Write<string> {
  const send = (password: string): Promise<void> =>
    membersApi.setPassword(id, password)
  return useWrite({ send, changes: [] }, options)
}

/** The server ends every session of this member, and this device gets a new one. */
export function useChangeOwnPassword(
  options?: WriteOptions<void>,
): Write<PasswordChange> {
  const send = (change: PasswordChange): Promise<void> =>
    renewSession(() => membersApi.changeOwnPassword(change))
  return useWrite({ send, changes: [] }, options)
}
