import { on, one, reveal } from "./dom"

/** A bank's own slip is smaller than this, and goes as it is. */
const LARGE_BYTES = 1024 * 1024

let chosen: Promise<Blob | null> = Promise.resolve(null)

function shrink(
  picture: HTMLImageElement,
  longest: number,
): Promise<Blob | null> {
  const { naturalWidth: width, naturalHeight: height } = picture
  const scale = Math.min(1, longest / Math.max(width, height))
  const canvas = document.createElement("canvas")
  canvas.width = width * scale
  canvas.height = height * scale
  const pen = canvas.getContext("2d")
  if (!pen) return Promise.resolve(null)
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = "white"
  pen.fillRect(0, 0, canvas.width, canvas.height)
  pen.imageSmoothingQuality = "high"
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height)
  return new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", 0.85))
}

async function preview(input: HTMLInputElement): Promise<Blob | null> {
  const frame = one(".preview")
  const file = input.files?.[0]
  one(".preview img")?.remove()
  reveal(".preview", false)
  if (!frame || !file) return null
  const picture = new Image()
  picture.alt = frame.dataset.alt ?? ""
  picture.src = URL.createObjectURL(file)
  frame.prepend(picture)
  await new Promise((done) => (picture.onload = picture.onerror = done))
  // What is no picture goes as it is, and the server says what is wrong.
  const readable = picture.naturalWidth > 0
  picture.hidden = !readable
  frame.hidden = false
  if (!readable || file.size <= LARGE_BYTES) return null
  return shrink(picture, Number(frame.dataset.longestSide))
}

/** A smaller copy of the chosen slip, where it needed one. */
export function shrunkSlip(): Promise<Blob | null> {
  return one<HTMLInputElement>("#slip")?.value ? chosen : Promise.resolve(null)
}

export function startSlipPreview(): void {
  on<HTMLInputElement>("change", "#slip", (input) => (chosen = preview(input)))
  on("click", ".preview button", () => {
    const input = one<HTMLInputElement>("#slip")
    if (!input) return
    input.value = ""
    input.focus()
    chosen = preview(input)
  })
}
