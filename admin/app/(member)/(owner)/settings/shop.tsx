export { ShopProfileScreen as default } from "@/components/settings/shop-profile-screen"
