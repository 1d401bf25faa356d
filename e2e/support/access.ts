import { readFileSync } from "node:fs"
import { expect } from "@playwright/test"

const AXE = readFileSync(
  new URL(import.meta.resolve("axe-core/axe.min.js")),
  "utf8",
)

const CONTROLS =
  "button, input, textarea, select, [role=button], [role=radio], [role=switch], [role=tab]"

const isCut = (selector) =>
  new Promise((resolve) =>
    new IntersectionObserver(([{ intersectionRatio }]) =>
      resolve(intersectionRatio < 0.99),
    ).observe(document.querySelector(selector)),
  )

/** axe-core finds nothing on the page, and every control is at least 44 pt. */
export async function expectAccessible(page) {
  // Evaluated, since the page's security policy refuses a script tag.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(AXE)
  await expect(async () => {
    // Describing all that passed would take longer than the checks do.
    const violations = await page.evaluate(
      async () =>
        (await window.axe.run({ resultTypes: ["violations"] })).violations,
    )
    const problems = []
    for (const { id, nodes } of violations) {
      for (const { target, html } of nodes) {
        // axe reads only part of the text of a row that the fold cuts.
        const misread =
          id === "label-content-name-mismatch" &&
          (await page.evaluate(isCut, target[0]))
        if (!misread) problems.push(`${id}: ${html.slice(0, 300)}`)
      }
    }
    const small = await page.locator(CONTROLS).evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect()
          const visible = control.checkVisibility({ visibilityProperty: true })
          return visible && Math.round(Math.min(width, height)) < 44
        })
        .map((control) => `under 44 pt: ${control.outerHTML.slice(0, 300)}`),
    )
    expect([...problems, ...small]).toEqual([])
  }).toPass({ timeout: 45_000 })
}
