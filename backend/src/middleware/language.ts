import type { Request } from "express"
import { type Language, languages } from "@chat-orders/common/words/language"

export function languageOf(req: Request): Language {
  return (req.acceptsLanguages(...languages) || "en") as Language
}
