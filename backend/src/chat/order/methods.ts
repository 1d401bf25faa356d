import type { CustomerAct, Method, ShopMethods } from "../acts/act"

/** The ways of delivery and payment, as they stand. */
export type Methods = {
  chosen: Partial<Record<Method["type"], Method>>
  /** Asked for with "ได้ไหม", which the shop may yet refuse. */
  requested: Method[]
  /** What a yes would choose: asked about by the customer, or put by the shop. */
  pending: Method[]
  /** Those between which the shop asks the customer to choose. */
  either: Method[]
}

export function noMethods(): Methods {
  return { chosen: {}, requested: [], pending: [], either: [] }
}

function unchoose({ chosen }: Methods, { type, id }: Method): void {
  if (chosen[type]?.id === id) chosen[type] = undefined
}

export function hearMethod(
  methods: Methods,
  { method, stance }: CustomerAct<"method">,
): void {
  if (stance === "refused") return unchoose(methods, method)
  if (stance === "asked") methods.requested.push(method)
  else {
    methods.chosen[method.type] = method
    methods.pending = methods.pending.filter(({ type }) => type !== method.type)
    methods.requested = methods.requested.filter(
      ({ type }) => type !== method.type,
    )
    if (stance === "requested") methods.requested.push(method)
  }
}

export function hearShopsMethods(
  methods: Methods,
  { offered, refused, refuses, isEither }: ShopMethods,
): void {
  const denied = refuses ? methods.requested : refused
  for (const method of denied) unchoose(methods, method)
  const named = [...methods.requested, ...offered].filter(
    (method) =>
      !denied.some(({ id, type }) => id === method.id && type === method.type),
  )
  methods.either = isEither ? offered : []
  methods.pending = isEither
    ? []
    : named.filter(
        ({ type, id }) =>
          !methods.chosen[type] &&
          named.every((other) => other.type !== type || other.id === id),
      )
  methods.requested = []
}

export function acceptMethods(methods: Methods): void {
  for (const method of methods.pending.splice(0))
    methods.chosen[method.type] = method
}

/** Whether "the first one" answers the shop's question of which method. */
export function picksMethod(methods: Methods, position?: number): boolean {
  const method =
    position !== undefined &&
    methods.either.length > 1 &&
    methods.either.at(position)
  if (method) methods.chosen[method.type] = method
  return Boolean(method)
}
