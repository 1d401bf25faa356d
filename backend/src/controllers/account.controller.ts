import {
  memberPasswordSchema,
  memberSchema,
  newMemberSchema,
  passwordChangeSchema,
  profileSchema,
  sessionSchema,
  signInSchema,
} from "@chat-orders/common/schemas/account"
import { idParams, pageOf } from "@chat-orders/common/schemas/envelope"
import { onePage } from "../lib/paging"
import * as members from "../services/accounts/member.service"
import * as sessions from "../services/accounts/session.service"
import { action } from "./action"

export const signIn = action(
  { body: signInSchema, returns: sessionSchema },
  ({ body }) => sessions.signIn(body),
)

export const signOut = action({}, ({ caller }) => sessions.signOut(caller))

export const profile = action({ returns: profileSchema }, ({ caller }) =>
  sessions.profileOf(caller),
)

export const changePassword = action(
  { body: passwordChangeSchema, returns: sessionSchema },
  ({ caller, body }) => members.changeOwnPassword(caller, body),
)

export const listMembers = action(
  { returns: pageOf(memberSchema) },
  async ({ shopId }) => onePage(await members.listMembers(shopId)),
)

export const addStaff = action(
  { body: newMemberSchema, returns: memberSchema, status: 201 },
  ({ shopId, body }) => members.addStaff(shopId, body),
)

export const setStaffPassword = action(
  { params: idParams, body: memberPasswordSchema },
  ({ shopId, params, body }) =>
    members.setStaffPassword(shopId, params.id, body.password),
)

export const removeStaff = action({ params: idParams }, ({ shopId, params }) =>
  members.removeStaff(shopId, params.id),
)
