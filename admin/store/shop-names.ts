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

/** It waits for the device, since the first read may be what loads this store. */
export async function shopNamesOf(shopId: string): Promise<string[]> {
  if (!useShopNames.persist.hasHydrated())
    await useShopNames.persist.rehydrate()
  return useShopNames.getState()[shopId] ?? []
}

export async function forgetShopName(
  shopId: string,
  name: string,
): Promise<void> {
  const names = await shopNamesOf(shopId)
  useShopNames.setState({ [shopId]: names.filter((known) => known !== name) })
}

export async function rememberShopName(
  shopId: string,
  name: string,
): Promise<void> {
  const names = [
    ...(await shopNamesOf(shopId)),
    name.slice(0, limits.nameLength),
  ]
  useShopNames.setState({
    [shopId]: [...new Set(names)].slice(-limits.chatPastes),
  })
}
