// Choices for this device. They are read at once, since no word can wait for its language.
import { File, Paths } from "expo-file-system"

export type Preference = "language" | "sound"

function fileFor(name: Preference): File {
  return new File(Paths.document, `preferred-${name}`)
}

export function readPreference(name: Preference): string | null {
  const file = fileFor(name)
  return file.exists ? file.textSync() : null
}

export function writePreference(name: Preference, value: string): void {
  const file = fileFor(name)
  file.create({ overwrite: true })
  file.write(value)
}
