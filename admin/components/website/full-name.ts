export function fullName(named: {
  name: string
  variant: string | null
  sku: string
}): string {
  return [named.name, named.variant].filter(Boolean).join(" · ") || named.sku
}
