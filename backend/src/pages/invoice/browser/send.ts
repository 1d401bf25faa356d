import { on, one, reopen, reveal } from "./dom"
import { shrunkSlip } from "./slip"

/** Shows the server's page in place of this one, keeping a slip that was fine. */
function showRefusal(html: string): void {
  const page = new DOMParser().parseFromString(html, "text/html")
  const main = one("main", page)
  if (!main || !one("#standing", main)) throw new Error("not an invoice")
  const slip = one(
    "#problem ~ * #slip:not([aria-invalid])",
    main,
  )?.parentElement
  const kept = one("#slip")
  if (slip && kept?.parentElement) {
    one("#slip-error")?.remove()
    kept.removeAttribute("aria-invalid")
    slip.replaceWith(kept.parentElement)
  }
  one("main")?.replaceWith(main)
  reveal("[data-copy]")
  const fault = one("[aria-invalid]") ?? one("#problem")
  fault?.scrollIntoView({ block: "center" })
  fault?.focus()
}

async function bodyOf(form: HTMLFormElement): Promise<BodyInit> {
  const fields = new FormData(form)
  if (!one("#slip", form)) return new URLSearchParams([...fields] as string[][])
  const shrunk = await shrunkSlip()
  if (shrunk) fields.set("slip", shrunk, "slip.jpg")
  return fields
}

async function send(form: HTMLFormElement): Promise<void> {
  const answer = await fetch(form.action, {
    method: "POST",
    body: await bodyOf(form),
    redirect: "manual",
  })
  if (answer.type === "opaqueredirect") reopen()
  else showRefusal(await answer.text())
}

/** Sent from here, a lost signal costs neither the page nor the chosen slip. */
export function startSending(): void {
  on<HTMLFormElement>("submit", "form", (form, event) => {
    const button = one<HTMLButtonElement>("[data-busy]", form)
    const unsent = one(".unsent", form)
    if (!button || !unsent) return
    event.preventDefault()
    const idle = button.textContent
    button.disabled = true
    button.textContent = button.dataset.busy ?? idle
    unsent.hidden = true
    send(form).catch(() => {
      unsent.hidden = false
      button.disabled = false
      button.textContent = idle
    })
  })
}
