import type { RequestHandler } from "express"
import multer from "multer"
import { limits } from "@chat-orders/common/rules/limits"
import { Refusal } from "../lib/refusal"

export type Upload = { field: string; maxBytes: number }

/**
 * A file that is somewhat too large is read to its end and dropped, so that
 * the form's other values survive. Past this it is refused unread.
 */
const MOST_BYTES_READ = limits.importBytes + 64 * 1024

function keepingAtMost(maxBytes: number): multer.StorageEngine {
  return {
    _handleFile(_req, file, done) {
      const chunks: Buffer[] = []
      let size = 0
      file.stream
        .on("data", (chunk: Buffer) => {
          size += chunk.length
          if (size <= maxBytes) chunks.push(chunk)
        })
        .on("end", () => done(null, { size, buffer: Buffer.concat(chunks) }))
    },
    _removeFile: (_req, _file, done) => done(null),
  }
}

/** Reads a multipart form with at most one file, into `req.file`. */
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
      next(error ? unreadable() : undefined)
    })
  }
}
