import { statSync } from "node:fs"
import { emailKeyField } from "@chat-orders/common/schemas/fields"
import { withSnapshot } from "../backup/snapshot"
import { writeBackup } from "../backup/write"
import { OperatorError } from "../lib/operator-error"
import { randomToken } from "../lib/secrets"
import { dataPlace } from "../lib/settings"
import { setPasswordByEmail } from "../services/accounts/member.service"
import { hasShop, issueSetupLink } from "../services/accounts/setup.service"

/** What an operator asks of an open database. Each returns the text to print. */
const tasks = {
  async backup(file: string): Promise<string> {
    if (!(await hasShop())) {
      throw new OperatorError(
        `There is no shop to back up in ${dataPlace()}. Check DATA_DIR or DATABASE_URL.`,
      )
    }
    if (statSync(file, { throwIfNoEntry: false })?.size) {
      throw new OperatorError(`${file} already exists. Name a new file.`)
    }
    await withSnapshot((snapshot) => writeBackup(snapshot, file))
    return `Backed up to ${file}`
  },

  async addShop(): Promise<string> {
    const link = await issueSetupLink()
    return `Create the shop and its owner with this link. It works once, for 24 hours:\n${link}`
  },

  async newPassword(typed: string): Promise<string> {
    const email = emailKeyField.safeParse(typed).data ?? ""
    const password = randomToken().slice(0, 16)
    if (!(await setPasswordByEmail(email, password))) {
      throw new OperatorError(
        `No shop in ${dataPlace()} has a member with the email ${typed}.`,
      )
    }
    return `${email} is signed out everywhere. New password: ${password}`
  },
}

export type TaskCall = { task: keyof typeof tasks; argument: string }

export function runTask({ task, argument }: TaskCall): Promise<string> {
  return tasks[task](argument)
}
