import { z } from "zod"

const optionSchema = z.object({ value: z.string(), label: z.string() })
export type Option = z.infer<typeof optionSchema>

/** What a shop may choose for each of its regional settings. */
export const regionsSchema = z.object({
  country: z.array(optionSchema),
  time_zone: z.array(optionSchema),
  currency: z.array(optionSchema),
})
export type Regions = z.infer<typeof regionsSchema>
