import { createReadStream } from "node:fs"
import { pipeline } from "node:stream"
import { createGunzip } from "node:zlib"
import { OperatorError } from "../lib/operator-error"

const CHUNK_BYTES = 512 * 1024

export function damaged(file: string): OperatorError {
  return new OperatorError(
    `${file} is not a whole chat-orders backup. Nothing was restored.`,
  )
}

/** `readline` would read a thousand lines ahead, and a line can hold a slip. */
async function* linesOf(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let begun: Buffer[] = []
  for await (let chunk of chunks) {
    for (let end; (end = chunk.indexOf("\n")) >= 0; begun = []) {
      yield Buffer.concat([...begun, chunk.subarray(0, end)]).toString()
      chunk = chunk.subarray(end + 1)
    }
    begun.push(chunk)
  }
  const last = Buffer.concat(begun).toString()
  if (last) yield last
}

export async function* readEntries(file: string): AsyncGenerator<unknown> {
  const text = pipeline(
    createReadStream(file, { highWaterMark: CHUNK_BYTES }),
    createGunzip({ chunkSize: CHUNK_BYTES }),
    () => {},
  )
  try {
    for await (const line of linesOf(text)) yield JSON.parse(line)
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException
    throw syscall
      ? new OperatorError(`Cannot read ${file} (${code}).`)
      : damaged(file)
  }
}
