// Hours can pass between printing labels and having their tracking numbers. The
// selection is stored, so that orders which came meanwhile are not shipped with it.
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"
import type { LabelChoices } from "@/lib/printing/labels"
import { useShop } from "@/providers/member"

/** By id, each order's revision when it was selected or last labelled. */
export type Selection = Record<string, number>

type Packing = LabelChoices & { selection: Selection }

const FRESH: Packing = { paper: "sticker", sender_address: "", selection: {} }

const useByShop = create<Record<string, Packing>>()(
  persist(() => ({}), {
    name: "packing",
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

export function selectionOf(orders: OrderSummary[]): Selection {
  return Object.fromEntries(orders.map(({ id, revision }) => [id, revision]))
}

/** This device's packing for the shop, and a way to change part of it. */
export function usePacking(): [Packing, (change: Partial<Packing>) => void] {
  const { id } = useShop()
  return [
    useByShop((shops) => shops[id] ?? FRESH),
    (change) =>
      useByShop.setState((shops) => ({
        [id]: { ...FRESH, ...shops[id], ...change },
      })),
  ]
}
