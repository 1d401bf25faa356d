// The names that each shop writes under in its chats, as staff told this device.
import { limits } from "@chat-orders/common/rules/limits"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

/** By the shop's id. */
export const useShopNames = create<Partial<Record<string, string[]>>>()(
  persist(() => ({}), {
    name: "shop-names",
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

export function shopNamesOf(shopId: string): string[] {
  return useShopNames.getState()[shopId] ?? []
}

export function forgetShopName(shopId: string, name: string): void {
  useShopNames.setState({
    [shopId]: shopNamesOf(shopId).filter((known) => known !== name),
  })
}

export function rememberShopName(shopId: string, name: string): void {
  const names = [...shopNamesOf(shopId), name.slice(0, limits.nameLength)]
  useShopNames.setState({
    [shopId]: [...new Set(names)].slice(-limits.chatPastes),
  })
}
