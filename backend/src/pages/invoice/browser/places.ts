import { below, on, one } from "./dom"

const PARTS = ["subdistrict", "district", "province"] as const
type Place = Partial<Record<(typeof PARTS)[number], string>>

let places: Place[] = []

/** Fills in what all of these share. Only a choice replaces what was typed. */
function fill(among: Place[], chosen: boolean): void {
  for (const part of PARTS) {
    const field = one<HTMLInputElement>(`#${part}`)
    if (!field) continue
    const typed = field.value && field.value !== field.dataset.filled
    if (typed && !chosen) continue
    const [name = "", other] = new Set(among.map((place) => place[part]))
    field.value = field.dataset.filled = other ? "" : name
  }
}

async function lookUp(field: HTMLInputElement): Promise<void> {
  const list = one<HTMLSelectElement>("#places")
  const postcode = field.value.trim()
  if (!list) return
  list.hidden = true
  if (!/^[\d๐-๙]{5}$/.test(postcode)) return
  const answer = await fetch(below(`/places?postcode=${postcode}`))
  const { items } = (await answer.json()) as { items?: Place[] }
  if (!items || field.value.trim() !== postcode) return
  places = items
  fill(places, false)
  list.length = 1
  for (const { subdistrict, district } of places)
    list.add(new Option([subdistrict, district].filter(Boolean).join(" · ")))
  list.hidden = places.length < 2
}

export function startCompletingPlaces(): void {
  // With no signal, the places can still be typed.
  on<HTMLInputElement>("input", "#postcode", (field) =>
    lookUp(field).catch(() => {}),
  )
  on<HTMLSelectElement>("change", "#places", ({ selectedIndex }) => {
    const place = places[selectedIndex - 1]
    if (place) fill([place], true)
  })
}
