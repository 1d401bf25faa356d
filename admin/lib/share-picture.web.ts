/** Where a browser cannot share a file, it is downloaded. */
export async function sharePicture(
  dataUri: string,
  name: string,
): Promise<void> {
  const blob = await (await fetch(dataUri)).blob()
  const files = [new File([blob], name, { type: "image/png" })]
  if (navigator.canShare?.({ files })) {
    // It rejects when the user closes the share sheet.
    return navigator.share({ files }).catch(() => undefined)
  }
  Object.assign(document.createElement("a"), {
    href: dataUri,
    download: name,
  }).click()
}
