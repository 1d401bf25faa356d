import { fontFor } from "../fonts"
import { contentOf, pageRule, type Printout } from "./printout"

const ID = "printout"

const IN_PLACE_OF_THE_APP = `
  @media screen { #${ID} { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#${ID}) { display: none !important }
  }`

/**
 * expo-print would print the screen, and the page's security policy allows no
 * frame. So the printout joins this page, and stands in for the app on paper.
 */
export async function print(printout: Printout): Promise<void> {
  await Promise.all(
    (["regular", "bold"] as const).map((weight) =>
      document.fonts.load(`1em ${fontFor("", weight)}`, "aก"),
    ),
  )
  document.getElementById(ID)?.remove()
  const host = Object.assign(document.createElement("div"), {
    id: ID,
    innerHTML: `<style>${pageRule(printout)}${IN_PLACE_OF_THE_APP}</style>`,
  })
  host.attachShadow({ mode: "open" }).innerHTML = contentOf(printout)
  document.body.append(host)
  // A phone's browser may still be drawing its preview after `print` returns.
  addEventListener("pointerdown", () => host.remove(), {
    once: true,
    capture: true,
  })
  window.print()
}
