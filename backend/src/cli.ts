#!/usr/bin/env node
// Each command loads only what it needs, so that the server starts quickly.
import { existsSync } from "node:fs"
import { resolve } from "node:path"
import { Command, Option } from "commander"
import manifest from "../../package.json"
import { spareMemory } from "./cli/memory"
import type { TaskCall } from "./cli/tasks"
import { OperatorError } from "./lib/operator-error"
import { configure, dataPlace, type Mode } from "./lib/settings"

type Target = { demo?: boolean }

const SETTINGS_HELP = `
Settings come from the environment or from .env:
  PORT (3000), HOST (127.0.0.1), DATA_DIR (./data), DATABASE_URL, PUBLIC_URL,
  TRUST_PROXY, SMTP_URL, MAIL_FROM, PAYMENT_PROVIDER`

function prepare(mode: Mode): void {
  if (existsSync(".env")) process.loadEnvFile()
  configure(mode, process.env)
  spareMemory()
}

async function serve(mode: Mode): Promise<void> {
  prepare(mode)
  const { openDatabase } = await import("./lib/database/connection")
  const { backUpBeforeUpgrade } = await import("./backup/automatic")
  const opening = openDatabase({ prepare: backUpBeforeUpgrade })
  const [server] = await Promise.all([import("./cli/serve"), opening])
  await server.serve(opening)
}

async function operate(call: TaskCall, { demo }: Target): Promise<void> {
  prepare(demo ? "demo" : "shop")
  console.log(await (await import("./cli/operate")).operate(call))
}

async function restore(file: string, { demo }: Target): Promise<void> {
  prepare(demo ? "demo" : "shop")
  await (await import("./backup/restore")).restoreBackup(resolve(file))
  console.log(`Restored ${file} into ${dataPlace()}`)
}

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText("afterAll", SETTINGS_HELP)

function onData(usage: string, description: string): Command {
  return program
    .command(usage)
    .description(description)
    .addOption(new Option("--demo", "act on the demo's data"))
}

program
  .command("start")
  .description("serve your own shop")
  .action(() => serve("shop"))
program
  .command("demo")
  .description("serve a sample shop, with a stand-in inbox and payments")
  .action(() => serve("demo"))
onData(
  "backup <file>",
  "write all data to a new file, also while serving",
).action((file: string, target: Target) =>
  operate({ task: "backup", argument: resolve(file) }, target),
)
onData("restore <file>", "load a backup into an empty database").action(restore)
onData("add-shop", "print a one-time link that creates a shop").action(
  (target: Target) => operate({ task: "addShop", argument: "" }, target),
)
onData(
  "reset-password <email>",
  "give a member a new password, and print it",
).action((argument: string, target: Target) =>
  operate({ task: "newPassword", argument }, target),
)

try {
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error)
  process.exitCode = 1
}
// A payment provider's module may have left timers behind.
process.exit()
