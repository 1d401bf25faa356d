import { configure, settings } from "./lib/settings"
import { startServer } from "./server"
import { hasShop, issueSetupLink } from "./services/setup.service"

configure(process.argv[2] === "demo" ? "demo" : "shop", process.env)
const stop = await startServer()
console.log(`Serving at ${settings.publicUrl}`)
if (!(await hasShop())) console.log(await issueSetupLink())
for (const signal of ["SIGINT", "SIGTERM"])
  process.once(signal, () => void stop())
