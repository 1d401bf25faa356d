import { printAsync } from "expo-print"
import { markup } from "./markup"
import { print } from "./print"

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }))

const printout = {
  paper: "sticker",
  margin: 4,
  styles: "",
  body: markup`<p>${"<b>มาลี"}</p>`,
}

test("a phone is given the paper both in whole points and in CSS", async () => {
  await print(printout)
  const [{ html, ...page }] = printAsync.mock.lastCall
  const margins = { top: 11, right: 11, bottom: 11, left: 11 }
  expect(page).toEqual({ width: 283, height: 425, margins })
  expect(html).toContain("@page { size: 100mm 150mm; margin: 4mm }")
  expect(html).toContain("<p>&#60;b&#62;มาลี</p>")
})

test("closing the dialog on iOS is no failure, and a failed job is", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
  await expect(print(printout)).resolves.toBeUndefined()
  const failed = { code: "ERR_PRINTING_JOB_FAILED" }
  printAsync.mockRejectedValueOnce(failed)
  await expect(print(printout)).rejects.toBe(failed)
})
