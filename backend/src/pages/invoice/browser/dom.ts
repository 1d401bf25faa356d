/// <reference lib="dom" />
/// <reference lib="dom.iterable" />

export function one<Found = HTMLElement>(
  selector: string,
  within: ParentNode = document,
): Found | null {
  return within.querySelector(selector) as Found | null
}

/** Listens on the document, so that it outlasts a redrawn page. */
export function on<Target = HTMLElement>(
  type: string,
  selector: string,
  handle: (target: Target, event: Event) => unknown,
): void {
  document.addEventListener(type, (event) => {
    const target = (event.target as Element).closest(selector)
    if (target) handle(target as Target, event)
  })
}

export function reveal(selector: string, shown = true): void {
  document.querySelectorAll<HTMLElement>(selector).forEach((element) => {
    element.hidden = !shown
  })
}

/** What the server wrote of the order as this page shows it. */
export function standing(): DOMStringMap {
  return one("#standing")?.dataset ?? {}
}

/** An address under the invoice's own. */
export function below(path: string): string {
  return (standing().page ?? "").split("?")[0] + path
}

export function reopen(): void {
  history.scrollRestoration = "manual"
  history.replaceState(null, "", standing().page)
  location.reload()
}
