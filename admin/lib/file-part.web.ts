import type { PickedFile } from "./picked-file"

export async function filePart({ uri, name, type }: PickedFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type })
}
