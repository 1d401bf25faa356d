import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  DeliveryMethod,
  DeliveryMethodInput,
  PaymentMethod,
  PaymentMethodInput,
  PaymentMethodPatch,
} from "@chat-orders/common/schemas/method"
import { api } from "./client"

/** With an `id`, the changes to that method; without one, a new method. */
export type MethodSaving<Input> = Partial<Input> &
  Pick<PaymentMethodPatch, "was" | "replacement_id"> & { id?: string }

type MethodsApi<Method, Input> = {
  list: () => Promise<Method[]>
  save: (saving: MethodSaving<Input>) => Promise<Method>
  remove: (id: string) => Promise<void>
}

function methodsAt<Method, Input>(path: string): MethodsApi<Method, Input> {
  return {
    list: async () => (await api.get<Page<Method>>(path)).items,
    save: ({ id, ...fields }) =>
      id ? api.patch(`${path}/${id}`, fields) : api.post(path, fields),
    remove: (id) => api.delete(`${path}/${id}`),
  }
}

export const deliveryMethodsApi = methodsAt<
  DeliveryMethod,
  DeliveryMethodInput
>("/delivery-methods")
export const paymentMethodsApi = methodsAt<PaymentMethod, PaymentMethodInput>(
  "/payment-methods",
)
