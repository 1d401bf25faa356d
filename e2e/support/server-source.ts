import "../../backend/test/support/quick-passwords"
import { db } from "../../backend/src/lib/database/connection"

export { configure } from "../../backend/src/lib/settings"
export { startServer } from "../../backend/src/server"
export * from "../../backend/test/support/client"
export * from "../../backend/test/support/shop"

/** A function, since `db` is set only once the server has started. */
export const database = () => db
