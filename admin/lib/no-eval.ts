import { z } from "zod"

// zod compiles schemas with eval, which the web app's security policy forbids.
z.config({ jitless: true })
