export default {
  // Every furnished shop has a customer with this phone.
  "POST /chat/read": (shop) => ({
    body: { text: `${shop.mark} 2 0812345678` },
  }),
  "GET /places": () => ({ query: { q: "10110" } }),
}
