export default {
  "GET /orders/overview": () => ({}),
}
