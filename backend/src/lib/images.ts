// Pictures are decoded in another process, which ends when they stop coming.
// The decoders never give memory back, and would keep orders waiting.
import { fork } from "node:child_process"
import { limits } from "@chat-orders/common/rules/limits"
import type { Decoded, ImageOutcome, ImageTask } from "./image-worker"
import { paths } from "./paths"
import { badField } from "./refusal"
import { takingTurns } from "./turns"

export type StoredImage = { content_type: string; bytes: Buffer<ArrayBuffer> }

/** A picture's bytes, or the path of the file that holds them. */
export type ImageUpload = ImageTask["upload"]

type Cleaning = {
  /** The form field that a refusal names. */
  field: string
  longestSide: number
}

const IDLE_MS = 5000

type Worker = (task: ImageTask) => Promise<ImageOutcome>

let worker: Worker | undefined

function startWorker(): Worker {
  const child = fork(paths.imageWorker, {
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    execArgv: ["--max-semi-space-size=1"],
    // Has glibc return each decoded picture's memory as soon as it is freed.
    env: {
      ...process.env,
      MALLOC_MMAP_THRESHOLD_: "131072",
      MALLOC_ARENA_MAX: "1",
    },
  })
  let settle: ((outcome?: ImageOutcome) => void) | undefined
  let idle: NodeJS.Timeout | undefined

  function dismiss(): void {
    if (worker === ask) worker = undefined
    if (child.connected) child.disconnect()
    settle?.()
  }
  async function ask(task: ImageTask): Promise<ImageOutcome> {
    clearTimeout(idle)
    const outcome = await new Promise<ImageOutcome | undefined>((resolve) => {
      settle = resolve
      child.once("message", resolve).send(task)
    })
    if (!outcome) throw new Error("The image worker ended.")
    idle = setTimeout(dismiss, IDLE_MS)
    return outcome
  }
  child.on("error", dismiss).on("exit", dismiss)
  return ask
}

const inTurn = takingTurns()

async function decode(
  upload: ImageUpload,
  { field, longestSide }: Cleaning,
  scan: boolean,
): Promise<Decoded> {
  const task = { upload, longestSide, scan }
  const outcome = await inTurn(() => (worker ??= startWorker())(task))
  if (outcome === "unreadable") {
    throw badField(field, {
      en: "Choose a JPEG or PNG picture",
      th: "เลือกรูปภาพชนิด JPEG หรือ PNG",
    })
  }
  if (outcome === "too_many_pixels") {
    const millions = limits.imagePixels / 1e6
    throw badField(field, {
      en: `This picture has over ${millions} million pixels. Send a smaller one`,
      th: `รูปมีขนาดเกิน ${millions} ล้านพิกเซล โปรดส่งรูปที่เล็กลง`,
    })
  }
  return outcome
}

/** An uploaded JPEG or PNG, upright, scaled down and without its metadata. */
export async function cleanImage(
  upload: ImageUpload,
  cleaning: Cleaning,
): Promise<StoredImage> {
  const { content_type, bytes } = await decode(upload, cleaning, false)
  return { content_type, bytes }
}

/** The same, with a hash of the upload and the text of each QR code in it. */
export function scanImage(
  upload: ImageUpload,
  cleaning: Cleaning,
): Promise<Decoded> {
  return decode(upload, cleaning, true)
}
