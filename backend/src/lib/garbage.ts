import { setFlagsFromString } from "node:v8"
import { runInNewContext } from "node:vm"

setFlagsFromString("--expose-gc")

/** Buffers lie outside V8's heap, which lets tens of megabytes of dead ones pile up. */
export const collectGarbage: (options?: { type: "minor" }) => void =
  runInNewContext("gc")
