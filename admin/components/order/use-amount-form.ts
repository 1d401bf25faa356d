import { plainAmount } from "@chat-orders/common/rules/money"
import { transferFormSchema } from "@chat-orders/common/schemas/transfer-notice"
import { type UseFormReturn, useWatch } from "react-hook-form"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay, useShop } from "@/providers/member"

type AmountForm = {
  form: UseFormReturn<{ amount: string }, unknown, { amount: number }>
  /** What is typed now, while that is a valid amount. */
  minor: number | undefined
}

/** A form of one `amount`. It starts empty unless `initial` is above zero. */
export function useAmountForm(initial: number, most = Infinity): AmountForm {
  const { currency } = useShop()
  const { money } = useDisplay()
  const schema = transferFormSchema(currency)
    .pick({ amount: true })
    .refine(({ amount }) => amount <= most, {
      path: ["amount"],
      error: () => t("order.atMost", { amount: money(most) }),
    })
  const form = useSchemaForm(schema, {
    defaultValues: {
      amount: initial > 0 ? plainAmount(initial, currency) : "",
    },
  })
  const typed = useWatch({ control: form.control })
  return { form, minor: schema.safeParse(typed).data?.amount }
}
