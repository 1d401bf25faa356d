import { on, one, reopen, reveal } from "./dom"
import { shrunkSlip } from "./slip"

/** Shows the server's page in place of this one, keeping a slip that was fine. */
function showRefusal(html: string): void {
  const page = new DOMParser().parseFromString(html, "text/html")
  const main = one("main", page)
  if (!main || !one("#standing", main)) throw new Error("not an invoice")
  const slip = one("#slip:not([aria-invalid])", main)?.parentElement
  const kept = one("#slip")
  if (slip && kept?.parentElement) {
    one("#slip-error")?.remove()
    kept.removeAttribute("aria-invalid")
    slip.replaceWith(kept.parentElement)
  }
  one("main")?.replaceWith(main)
  reveal("[data-copy]")
  const fault = one("[aria-invalid]") ?? one(".danger")
  fault?.scrollIntoView({ block: "center" })
  fault?.focus()
}

async function send(form: HTMLFormElement): Promise<void> {
  const body = new FormData(form)
  const shrunk = await shrunkSlip()
  if (shrunk) body.set("slip", shrunk, "slip.jpg")
  const answer = await fetch(form.action, {
    method: "POST",
    body,
    redirect: "manual",
  })
  if (answer.type === "opaqueredirect") reopen()
  else showRefusal(await answer.text())
}

/** Sent from here, a lost signal costs neither the page nor the chosen slip. */
export function startSending(): void {
  on<HTMLFormElement>("submit", "#transfer form", (form, event) => {
    const button = one<HTMLButtonElement>("#send")
    if (!button) return
    event.preventDefault()
    const idle = button.textContent
    button.disabled = true
    button.textContent = button.dataset.busy ?? idle
    reveal("#unsent", false)
    send(form).catch(() => {
      reveal("#unsent")
      button.disabled = false
      button.textContent = idle
    })
  })
}
