export { StorefrontKeysScreen as default } from "@/components/settings/storefront-keys-screen"
