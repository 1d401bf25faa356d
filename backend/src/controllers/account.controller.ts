import type { Request } from "express"
import {
  appLinkSchema,
  memberPasswordSchema,
  memberSchema,
  newMemberSchema,
  passwordChangeSchema,
  profileSchema,
  sessionSchema,
  signInSchema,
} from "@chat-orders/common/schemas/account"
import { idParams, pageOf } from "@chat-orders/common/schemas/envelope"
import { emailKeyField } from "@chat-orders/common/schemas/fields"
import { onePage } from "../lib/paging"
import { qrPicture } from "../lib/qr"
import { settings } from "../lib/settings"
import * as members from "../services/accounts/member.service"
import * as sessions from "../services/accounts/session.service"
import { action } from "./action"

/** What a failed sign-in counts against. A new password starts a new count. */
export function guessedAt(req: Request): Promise<string> {
  const email = emailKeyField.safeParse(req.body?.email).data ?? ""
  return sessions.passwordStamp(email)
}

export const signIn = action(
  { body: signInSchema, returns: sessionSchema },
  ({ body }) => sessions.signIn(body),
)

export const signOut = action({}, ({ caller }) => sessions.signOut(caller))

export const profile = action({ returns: profileSchema }, ({ caller }) =>
  sessions.profileOf(caller),
)

export const appLink = action({ returns: appLinkSchema }, async () => {
  // Staff scan and send it with LINE, whose own browser cannot install an app.
  const url = `${settings.publicUrl}/app?openExternalBrowser=1`
  const png = await qrPicture(url)
  return { url, qr: `data:image/png;base64,${png.toString("base64")}` }
})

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
