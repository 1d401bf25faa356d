import { readFile } from "node:fs/promises"
import { limits } from "@chat-orders/common/rules/limits"
import {
  importOptionsSchema,
  type ImportReport,
  importReportSchema,
} from "@chat-orders/common/schemas/product-import"
import { badField } from "../lib/refusal"
import { importProducts } from "../services/catalogue/product-import.service"
import { action } from "./action"

export const run = action(
  {
    form: { field: "file", maxBytes: limits.importBytes },
    body: importOptionsSchema,
    returns: importReportSchema,
  },
  async ({ caller, body, language, req }): Promise<ImportReport> => {
    if (!req.file) {
      throw badField("file", {
        en: "Choose a CSV or .xlsx file",
        th: "เลือกไฟล์ CSV หรือ .xlsx",
      })
    }
    return importProducts(caller, await readFile(req.file.path), body, language)
  },
)
