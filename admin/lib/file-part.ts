import type { PickedFile } from "./picked-file"

/** React Native's FormData streams a file from its `uri`. */
export async function filePart({ uri, name, type }: PickedFile): Promise<Blob> {
  return { uri, name, type } as unknown as Blob
}
