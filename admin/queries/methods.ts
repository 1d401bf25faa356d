import type {
  DeliveryMethod,
  DeliveryMethodInput,
  PaymentMethod,
  PaymentMethodInput,
} from "@chat-orders/common/schemas/method"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  deliveryMethodsApi,
  type MethodSaving,
  paymentMethodsApi,
} from "@/services/methods"
import { useWrite, type Write, type WriteOptions } from "./write"

const changes = ["settings"] as const

/** All of them, active or not. */
export function useDeliveryMethods(): UseQueryResult<DeliveryMethod[]> {
  return useQuery({
    queryKey: ["settings", "delivery-methods"],
    queryFn: deliveryMethodsApi.list,
  })
}

/** All of them, offered or not. */
export function usePaymentMethods(): UseQueryResult<PaymentMethod[]> {
  return useQuery({
    queryKey: ["settings", "payment-methods"],
    queryFn: paymentMethodsApi.list,
  })
}

export function useSaveDeliveryMethod(
  options?: WriteOptions<DeliveryMethod>,
): Write<MethodSaving<DeliveryMethodInput>> {
  return useWrite({ send: deliveryMethodsApi.save, changes }, options)
}

export function useSavePaymentMethod(
  options?: WriteOptions<PaymentMethod>,
): Write<MethodSaving<PaymentMethodInput>> {
  return useWrite({ send: paymentMethodsApi.save, changes }, options)
}

export function useDeleteDeliveryMethod(
  options?: WriteOptions<void>,
): Write<string> {
  return useWrite({ send: deliveryMethodsApi.remove, changes }, options)
}

export function useDeletePaymentMethod(
  options?: WriteOptions<void>,
): Write<string> {
  return useWrite({ send: paymentMethodsApi.remove, changes }, options)
}
