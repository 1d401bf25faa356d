// What `npm run dev` starts again on every save: the demo and the email preview.
import { configure, settings } from "../../backend/src/lib/settings"
import { run } from "../shell"

configure("demo", process.env)
// Ahead of the imports, which need what it generates.
process.stdout.write(await run("npx tsx scripts/build.ts client worker pages"))
const { startServer } = await import("../../backend/src/server")
const { demoWelcome } = await import("../../backend/src/demo/welcome")
const { emailPreview } = await import("./email-preview")

const signalled = new Promise((resolve) => {
  process.on("SIGINT", resolve).on("SIGTERM", resolve)
})
const stop = await startServer()
emailPreview().listen(Number(process.env.EMAILS_PORT), settings.host)
const preview = `  Email preview     ${settings.publicUrl}/emails`
console.log(["", preview, ...demoWelcome(), ""].join("\n"))

await signalled
await stop()
process.exit()
