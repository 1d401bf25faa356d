import { on, one } from "./dom"

/** Chat apps' browsers often lack the Clipboard API, or refuse it. */
function copyByCommand(text: string, button: HTMLElement): boolean {
  const field = document.createElement("input")
  field.value = text
  field.readOnly = true
  field.style.cssText = "position:fixed;top:0;left:0;opacity:0"
  button.after(field)
  field.select()
  field.setSelectionRange(0, text.length)
  const copied = document.execCommand("copy")
  field.remove()
  button.focus()
  return copied
}

async function copy(text: string, button: HTMLElement): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text)
    return true
  } catch {
    return copyByCommand(text, button)
  }
}

export function startCopyButtons(): void {
  on("click", "[data-copy]", async (button) => {
    const label = one("[data-done]", button)
    if (!(await copy(button.dataset.copy ?? "", button)) || !label) return
    const { done = "", idle = label.textContent ?? "" } = label.dataset
    label.dataset.idle = idle
    label.textContent = done
    setTimeout(() => (label.textContent = idle), 2000)
  })
}
