import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { freePort } from "../scripts/free-port"
import { startProgram } from "../scripts/program"
import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown, submitSignIn } from "./support/app"
import { chooseFile, fillIn, submitSheet } from "./support/forms"
import { PASSWORD } from "./support/server"
import { slipPicture } from "./support/slip"
import { expect, test as onDemo } from "./support/test"

const test = onDemo.extend({
  /** What `npm start` runs, on an empty folder with default settings. */
  program: [
    async ({}, use) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), "chat-orders-start-"))
      const PORT = String(await freePort())
      const program = await startProgram("start", { DATA_DIR, PORT })
      await use(program)
      await program.stop()
      rmSync(DATA_DIR, { recursive: true, force: true })
    },
    { scope: "worker", timeout: 180_000 },
  ],
  origin: ({ program }, use) => use(program.origin),
})

const SHEET = "SKU,Name,Price,Stock\nTEE,Linen shirt,150,3\nHAT,Straw hat,90,8"

async function followNextStep(page, step) {
  await expect(shown(page, `Next step: ${step}`)).toBeVisible()
  await button(page, "Set up").click()
}

test("from an empty folder to a first order, paid and shipped", async ({
  page: owner,
  device,
  program,
}) => {
  test.slow()
  const [staff, customer] = [await device(), await device()]

  await test.step("the set-up link creates the shop and its owner", async () => {
    await expect.poll(program.output).toContain("/setup/")
    await owner.goto(/\S+\/setup\/\S+/.exec(program.output())[0])
    await owner.locator("[name=shop_name]").fill("Mali Linen")
    await owner.locator("[name=language]").selectOption("en")
    await owner.locator("[name=name]").fill("Mali")
    await owner.locator("[name=email]").fill("mali@example.com")
    await owner.locator("[name=password]").fill(PASSWORD)
    await owner.getByRole("button").click()
    await owner.waitForURL(/sign-in/)
    await submitSignIn(owner, "mali@example.com")
    await expect(shown(owner, "No orders yet")).toBeVisible()
  })

  await test.step("the owner sets up methods", async () => {
    await followNextStep(owner, "add a delivery method")
    await button(owner, "Add delivery method").click()
    await fillIn(owner, { Name: "Post", "Fee (THB)": "40" })
    await button(owner, "Save").click()
    await expect(button(owner, "Post, ฿40.00")).toBeVisible()
    await button(owner, "Back").click()

    await followNextStep(owner, "add a payment method")
    await expect(shown(owner, /no payment provider is connected/)).toBeVisible()
    await expectAccessible(owner)
    await button(owner, "Add payment method").click()
    await fillIn(owner, { Label: "PromptPay", "PromptPay ID": "081-222-3333" })
    await button(owner, "Save").click()
    await expect(button(owner, "Test QR, PromptPay")).toBeVisible()
    await button(owner, "Back").click()
  })

  await test.step("imports products, and adds a staff account", async () => {
    await followNextStep(owner, "add or import products")
    await button(owner, "Import").click()
    await chooseFile(owner, "Choose a file", "products.csv", SHEET)
    await button(owner, "Import 2 products").click()
    await button(owner, "See products").click()
    await expect(button(owner, /^Linen shirt.*3 available/)).toBeVisible()
    await button(owner, "Back").click()
    await expect(shown(owner, /^Next step/)).toHaveCount(0)

    await owner.getByRole("tab", { name: "Settings" }).click()
    await button(owner, /^Staff accounts/).click()
    await button(owner, "Add staff").click()
    const nok = { Name: "Nok", Email: "nok@example.com", Password: PASSWORD }
    await submitSheet(owner, nok)
    await button(owner, "Back").click()
  })

  await test.step("staff place an order and copy its link", async () => {
    await staff.goto("/app")
    await submitSignIn(staff, "nok@example.com")
    await button(staff, "Create an order").click()
    await button(staff, /^Add one: Linen shirt/).click({ clickCount: 2 })
    await button(staff, "Next").click()
    await staff.getByRole("radio", { name: "LINE" }).click()
    await fillIn(staff, {
      Name: "Malee Test",
      Phone: "081-234-5678",
      "Address line": "99/1 Test Road",
      Province: "Chiang Mai",
      Postcode: "50200",
    })
    await button(staff, "Next").click()
    await staff.getByRole("radio", { name: /^Post/ }).click()
    await staff.getByRole("radio", { name: /^PromptPay/ }).click()
    await button(staff, "Next").click()
    await button(staff, /^Place order/).click()
    await button(staff, "Copy link").click()
    await expect(shown(staff, "Link copied")).toBeVisible()
  })

  await test.step("the customer reports a transfer", async () => {
    await customer.goto(await clipboardOf(staff))
    await expect(
      customer.getByRole("img", { name: "PromptPay QR for ฿340.00" }),
    ).toBeVisible()
    const buffer = await slipPicture("seagreen")
    const slip = { name: "slip.png", mimeType: "image/png", buffer }
    await customer.getByLabel("Slip").setInputFiles(slip)
    await button(customer, "Send to the shop").click()
    await expect(customer.getByText("Thank you")).toBeVisible()
  })

  await test.step("staff confirm and ship, and the stock follows", async () => {
    await button(staff, "Confirm payment").click()
    await button(staff, "Mark shipped").click()
    await submitSheet(staff, { "Tracking number": "TH012345" }, "Mark shipped")
    await customer.reload()
    await expect(customer.getByText("TH012345")).toBeVisible()

    await button(owner, /^Products/).click()
    await button(owner, /^Linen shirt/).click()
    await expect(
      owner.getByRole("group", { name: "Available: 1" }),
    ).toBeVisible()
    await expect(button(owner, /^Sold.*Order #1/)).toBeVisible()
  })
})
