import type { OrderStatus } from "../rules/order-status"

/** Every colour of the app, the invoice page and the emails. */
export const palette = {
  action: "#4F46E5",
  "action-tint": "#EEF2FF",
  "action-soft": "#E0E7FF",
  page: "#F9FAFB",
  card: "#FFFFFF",
  inset: "#F3F4F6",
  rule: "#E5E7EB",
  outline: "#D1D5DB",
  ink: "#111827",
  body: "#374151",
  muted: "#6B7280",
  "muted-strong": "#4B5563",
  cream: "#FCF8F3",
  peach: "#F9E1B9",
  caramel: "#E6AA6B",
  "on-caramel": "#171717",
  cocoa: "#92400E",
  notice: "#92400E",
  "notice-tint": "#FFFBEB",
  "notice-rule": "#FDE68A",
  success: "#166534",
  "success-tint": "#DCFCE7",
  danger: "#B91C1C",
  "danger-tint": "#FEF2F2",
  facebook: "#0866FF",
  line: "#05A347",
  instagram: "#C13584",
} as const

export type Colour = keyof typeof palette

export const statusColours: Record<
  OrderStatus,
  { ground: string; text: string }
> = {
  awaiting_payment: { ground: "#FEF3C7", text: palette.notice },
  payment_review: { ground: "#DBEAFE", text: "#1E40AF" },
  paid: { ground: palette["success-tint"], text: palette.success },
  shipped: { ground: palette["action-soft"], text: "#3730A3" },
  cancelled: { ground: "#FEE2E2", text: "#991B1B" },
}
