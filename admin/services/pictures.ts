import { api } from "./client"

/** A picture read with the member's token, as a data URI. */
export async function fetchPicture(path: string): Promise<string> {
  const blob = await api.get<Blob>(path, { responseType: "blob" })
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result as string)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}
