// Writes the app's sound for a new slip: two rising bell notes, as 16-bit mono WAV.
import { writeFileSync } from "node:fs"

const RATE = 16_000
const SECONDS = 0.7
const NOTES = [
  { hertz: 988, from: 0 },
  { hertz: 1319, from: 0.13 },
]

function bell(hertz: number, time: number): number {
  if (time < 0) return 0
  const angle = 2 * Math.PI * hertz * time
  const loudness = Math.min(1, time / 0.005) * Math.exp(-9 * time)
  return loudness * (0.4 * Math.sin(angle) + 0.08 * Math.sin(2 * angle))
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, at) =>
  NOTES.reduce(
    (sum, { hertz, from }) => sum + 32_767 * bell(hertz, at / RATE - from),
    0,
  ),
)

function chunk(name: string, ...parts: (string | ArrayBufferView)[]): Buffer {
  const body = Buffer.concat(
    parts.map((part) =>
      typeof part === "string"
        ? Buffer.from(part)
        : Buffer.from(part.buffer, part.byteOffset, part.byteLength),
    ),
  )
  const size = Buffer.from(Uint32Array.of(body.length).buffer)
  return Buffer.concat([Buffer.from(name), size, body])
}

const format = chunk(
  "fmt ",
  Uint16Array.of(1, 1), // PCM, one channel
  Uint32Array.of(RATE, RATE * 2),
  Uint16Array.of(2, 16), // Bytes and bits of a sample
)
writeFileSync(
  "admin/assets/chime.wav",
  chunk("RIFF", "WAVE", format, chunk("data", samples)),
)
