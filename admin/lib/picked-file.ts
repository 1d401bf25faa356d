export type PickedFile = {
  uri: string
  name: string
  type: string
  /** In bytes, where the picker tells. */
  size?: number
}
