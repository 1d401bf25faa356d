import { randomUUID } from "node:crypto"
import { createWriteStream, rm } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { finished } from "node:stream"
import { pipeline } from "node:stream/promises"
import type { RequestHandler, Response } from "express"
import multer from "multer"
import { limits } from "@chat-orders/common/rules/limits"
import { collectGarbage } from "../lib/garbage"
import { Refusal } from "../lib/refusal"

export type Upload = { field: string; maxBytes: number }

/**
 * A file that is somewhat too large is read to its end and dropped, so that
 * the form's other values survive. Past this it is refused unread.
 */
const MOST_BYTES_READ = limits.importBytes + 64 * 1024

/** A form whose sender has hung up is still dealt with, in this time at most. */
const ABANDONED_MS = 300_000

const BYTES_PER_SWEEP = 2 * 2 ** 20

let unswept = 0

function sweepAfter(chunk: Buffer): void {
  unswept += chunk.length
  if (unswept < BYTES_PER_SWEEP) return
  unswept = 0
  collectGarbage({ type: "minor" })
}

function discardAfter(res: Response, path: string): void {
  finished(res, () => {
    const wait = res.writableEnded ? 0 : ABANDONED_MS
    setTimeout(() => rm(path, { force: true }, () => {}), wait).unref()
  })
}

/** Files wait on disk, so that many at once take no memory. */
function keepingAtMost(maxBytes: number): multer.StorageEngine {
  return {
    _handleFile(req, file, done) {
      const path = join(tmpdir(), `chat-orders-upload-${randomUUID()}`)
      discardAfter(req.res as Response, path)
      let size = 0
      async function* kept(
        chunks: AsyncIterable<Buffer>,
      ): AsyncGenerator<Buffer> {
        for await (const chunk of chunks) {
          size += chunk.length
          sweepAfter(chunk)
          if (size <= maxBytes) yield chunk
        }
      }
      const output = createWriteStream(path, { flags: "wx", mode: 0o600 })
      pipeline(file.stream, kept, output).then(
        () => done(null, { size, path }),
        (error) => rm(path, { force: true }, () => done(error)),
      )
    },
    _removeFile: (_req, _file, done) => done(null),
  }
}

/** Reads a multipart form with at most one file, which lies at `req.file.path`. */
export function readUpload({ field, maxBytes }: Upload): RequestHandler {
  const read = multer({
    storage: keepingAtMost(maxBytes),
    limits: { fileSize: MOST_BYTES_READ, fields: 20, fieldSize: 16 * 1024 },
  }).single(field)
  const megabytes = maxBytes / 2 ** 20
  const tooLarge = (): Refusal =>
    new Refusal(
      413,
      "too_large",
      {
        en: `This file is larger than ${megabytes} MB`,
        th: `ไฟล์มีขนาดเกิน ${megabytes} MB`,
      },
      { field },
    )
  const unreadable = (): Refusal =>
    new Refusal(400, "unreadable", {
      en: `This form could not be read. Send one file, as "${field}"`,
      th: "อ่านข้อมูลในแบบฟอร์มไม่ได้ โปรดลองอีกครั้ง",
    })

  return (req, res, next) => {
    if (Number(req.get("content-length")) > MOST_BYTES_READ) throw tooLarge()
    read(req, res, (error?: unknown) => {
      const cutOff = (error as multer.MulterError)?.code === "LIMIT_FILE_SIZE"
      if (cutOff || (req.file?.size ?? 0) > maxBytes) return next(tooLarge())
      // A file that could not be written is our fault, and not the form's.
      const ours = (error as NodeJS.ErrnoException)?.syscall
      next(error && !ours ? unreadable() : error)
    })
  }
}
