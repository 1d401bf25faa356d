const period = () => ({ query: { from: "2020-01-01", to: "2100-01-01" } })

export default {
  "GET /reports/day": (shop) => ({
    query: { day: shop.someOrder.created_at.slice(0, 10) },
  }),
  "GET /exports/orders.csv": period,
  "GET /exports/payments.csv": period,
}
