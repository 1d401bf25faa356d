// Browsers have no keychain. The page's security policy guards localStorage.
export { default as tokenStorage } from "@react-native-async-storage/async-storage"
