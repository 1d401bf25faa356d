import { randomUUID } from "node:crypto"
import { setupDefaults } from "../../src/pages/setup/form"
import { issueSetupLink } from "../../src/services/accounts/setup.service"
import { PASSWORD as password } from "../support/shop"

const newcomer = () => ({
  name: "N",
  email: `${randomUUID()}@example.com`,
  password,
})
const hired = async (shop) => ({ id: (await shop.hire()).member.id })
const setupLink = async () => ({
  token: (await issueSetupLink()).split("/").at(-1),
})

export default {
  "POST /auth/sign-in": async (shop) => ({
    body: { email: (await shop.hire()).member.email, password },
  }),
  "POST /auth/sign-out": async (shop) => ({ caller: await shop.hire() }),
  "POST /auth/password": async (shop) => ({
    caller: await shop.hire(),
    body: { current_password: password, new_password: `new-${password}` },
  }),
  "GET /me": () => ({}),
  "GET /me/app-link": () => ({}),
  "GET /members": () => ({}),
  "POST /members": () => ({ body: newcomer() }),
  "POST /members/:id/password": async (shop) => ({
    params: await hired(shop),
    body: { password },
  }),
  "DELETE /members/:id": async (shop) => ({ params: await hired(shop) }),
  "GET /health": () => ({}),
  "GET /shop": () => ({}),
  "PATCH /shop": (shop) => ({
    body: {
      name: shop.mark,
      time_zone: "Asia/Tokyo",
      country: "TH",
      unpaid_limit_minutes: 60,
    },
  }),
  "GET /regions": () => ({}),
  "GET /setup/:token": async () => ({ params: await setupLink() }),
  "POST /setup/:token": async () => ({
    params: await setupLink(),
    body: { ...setupDefaults, shop_name: "S", ...newcomer() },
  }),
}
