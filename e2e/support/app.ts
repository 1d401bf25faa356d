import { expect } from "@playwright/test"
import { PASSWORD } from "./server"

const passwordOf = (email) =>
  email.endsWith("@demo.test") ? "demo-password" : PASSWORD

/** Fills and sends the Sign in form that is on show, in either language. */
export async function submitSignIn(page, email, password = passwordOf(email)) {
  await page.getByLabel(/^(Email|อีเมล)$/).fill(email)
  await page.getByLabel(/^(Password|รหัสผ่าน)$/).fill(password)
  await page.getByRole("button", { name: /^(Sign in|เข้าสู่ระบบ)$/ }).click()
}

/**
 * Signs in as a test shop's or the demo's member. With a `path`, it skips the
 * form and opens there, as a device that was signed in earlier does.
 */
export async function signInAs(page, email, path?) {
  if (!path) {
    await page.goto("/app")
    await submitSignIn(page, email)
    return expect(page.getByRole("tablist")).toBeVisible()
  }
  const data = { email, password: passwordOf(email) }
  const answer = await page.request.post("/auth/sign-in", {
    data,
    failOnStatusCode: true,
  })
  // Any light file of the server's will do, to reach its localStorage.
  await page.goto("/app/manifest.json")
  await page.evaluate(
    ({ token, ...profile }) => {
      localStorage["session-token"] = token
      localStorage["session-profile"] = JSON.stringify(profile)
    },
    await answer.json(),
  )
  await page.goto(`/app${path}`)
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
