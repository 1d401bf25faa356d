import { expect } from "@playwright/test"
import { button } from "./app"

/** An input on show, by its whole label. */
export function input(scope, label) {
  return scope
    .getByLabel(label, { exact: true })
    .and(scope.locator("input:visible"))
}

/** Types each value into the input that its key labels. */
export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await input(page, label).fill(value)
  }
}

/** Fills the open sheet, sends it and waits for it to close. */
export async function submitSheet(page, values, label = "Save") {
  await fillIn(page, values)
  await button(page.getByRole("dialog"), label).click()
  await expect(page.getByRole("dialog")).toHaveCount(0)
}

/** Presses the button that opens the file picker, and picks this file. */
export async function chooseFile(page, label, name, contents) {
  const chooser = page.waitForEvent("filechooser")
  await button(page, label).click()
  const mimeType = name.endsWith(".png") ? "image/png" : "text/csv"
  const buffer = Buffer.from(contents)
  await (await chooser).setFiles({ name, mimeType, buffer })
}
