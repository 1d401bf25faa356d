import { expect } from "@playwright/test"
import { PASSWORD } from "./server"

/** Fills and sends the Sign in form that is on show, in either language. */
export async function submitSignIn(page, email, password) {
  const usual = email.endsWith("@demo.test") ? "demo-password" : PASSWORD
  await page.getByLabel(/^(Email|อีเมล)$/).fill(email)
  await page.getByLabel(/^(Password|รหัสผ่าน)$/).fill(password ?? usual)
  await page.getByRole("button", { name: /^(Sign in|เข้าสู่ระบบ)$/ }).click()
}

/** Signs in as a test shop's or the demo's member, then opens `path` if given. */
export async function signInAs(page, email, path?) {
  await page.goto("/app")
  await submitSignIn(page, email)
  await expect(page.getByRole("tablist")).toBeVisible()
  if (path) await page.goto(`/app${path}`)
}

/** A button by its whole label, or by a pattern. Covered screens do not count. */
export function button(scope, name) {
  return scope.getByRole("button", { name, exact: true })
}

/** Text that is on show, since covered screens stay in the page. */
export function shown(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true })
}

export function clipboardOf(page) {
  return page.evaluate(() => navigator.clipboard.readText())
}

/** Whatever the app keeps on the device, as one text. */
export function storedBy(page) {
  return page.evaluate(() => JSON.stringify(localStorage))
}

/**
 * Cuts the app off from the server but lets its own files load, so that a
 * reload is like restarting a phone's app in flight mode. Returns the undo.
 */
export async function cutOff(page) {
  const isCall = (url) => !url.pathname.startsWith("/app")
  await page.route(isCall, (route) => route.abort("internetdisconnected"))
  await page.evaluate(() => window.dispatchEvent(new Event("offline")))
  return () => page.unroute(isCall)
}
