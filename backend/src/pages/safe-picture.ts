/**
 * The address, if a customer's browser may load it: from this server, or over
 * https. Plain http would tell their network what they bought.
 */
export function safePicture(url: string | null): string | undefined {
  return url && /^(\/images\/|https:\/\/)/i.test(url) ? url : undefined
}
