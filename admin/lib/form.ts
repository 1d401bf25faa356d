import { problemsIn } from "@chat-orders/common/words/problems"
import { zodResolver } from "@hookform/resolvers/zod"
import {
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from "react-hook-form"
import type { z } from "zod"
import { language } from "./i18n"

/** A form checked by the schema that the server checks, in the app's language. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  options: Omit<UseFormProps<Typed, unknown, Parsed>, "resolver">,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm({
    resolver: zodResolver(schema, problemsIn(language)),
    ...options,
  })
}
