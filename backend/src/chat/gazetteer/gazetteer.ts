import { isThai } from "../text/spelling"
import {
  CAPITAL_ALIASES,
  DISTRICT_ALIASES,
  PROVINCE_ALIASES,
  SUBDISTRICT_ALIASES,
} from "./aliases"
import { FALSE_ROWS, MISSING_ROWS, RESPELLED, type Row } from "./corrections"
import { romanise, withoutSilentLetters } from "./romanise"
import { spellingKey } from "./spelling"

/** From the smallest, as an address is written. */
export const LEVELS = ["subdistrict", "district", "province"] as const
export type Level = (typeof LEVELS)[number]

export type Area = {
  level: Level
  name: string
  parent?: Area
  children: Area[]
  postcodes: string[]
  /** Spelling keys of its Thai and romanised names and aliases. */
  keys: string[]
}

export type Gazetteer = {
  provinces: Area[]
  areas: Area[]
  byKey: Map<string, Area[]>
  /** Every beginning of a Thai key, to find names in text without spaces. */
  thaiStems: Set<string>
  /** The subdistricts that a postcode serves. */
  byPostcode: Map<string, Area[]>
}

/** The area and those that it lies in, smallest first. */
export function lineage(area: Area): Area[] {
  return area.parent ? [area, ...lineage(area.parent)] : [area]
}

export function provinceOf(area: Area): Area {
  return area.parent ? provinceOf(area.parent) : area
}

export function subdistrictsOf(area: Area): Area[] {
  return area.level === "subdistrict"
    ? [area]
    : area.children.flatMap(subdistrictsOf)
}

const ALIASES = {
  subdistrict: SUBDISTRICT_ALIASES,
  district: DISTRICT_ALIASES,
  province: PROVINCE_ALIASES,
}

function spellingsOf({ level, name, parent }: Area): string[] {
  const isCapital =
    level === "district" && name.replace(/^เมือง/, "") === parent?.name
  return [
    name,
    withoutSilentLetters(name),
    romanise(name),
    ...(ALIASES[level][name]?.split(",") ?? []),
    ...(isCapital ? CAPITAL_ALIASES : []),
  ]
}

// concat leaves no spare room in thousands of small arrays, as push would.
function addTo(index: Map<string, Area[]>, key: string, value: Area): void {
  index.set(key, (index.get(key) ?? []).concat(value))
}

function buildTree(rows: readonly Row[]): Area[] {
  const byPath = new Map<string, Area>()
  for (const [province, district, subdistrict, postcode] of rows) {
    const names = { province, district, subdistrict }
    let parent: Area | undefined
    let path = ""
    for (const level of LEVELS.toReversed()) {
      const name = names[level]
      path += `/${name}`
      let area = byPath.get(path)
      if (!area) {
        area = { level, name, parent, children: [], postcodes: [], keys: [] }
        byPath.set(path, area)
        parent?.children.push(area)
      }
      if (!area.postcodes.includes(postcode)) {
        area.postcodes = area.postcodes.concat(postcode)
      }
      parent = area
    }
  }
  return [...byPath.values()]
}

function indexAreas(areas: Area[], english: Map<string, string>): Gazetteer {
  const byKey = new Map<string, Area[]>()
  const byPostcode = new Map<string, Area[]>()
  const thaiStems = new Set<string>()
  for (const area of areas) {
    const names = [...spellingsOf(area), english.get(area.name) ?? area.name]
    area.keys = [...new Set([...new Set(names)].map(spellingKey))]
    for (const key of area.keys) addTo(byKey, key, area)
    if (area.level !== "subdistrict") continue
    for (const postcode of area.postcodes) addTo(byPostcode, postcode, area)
  }
  for (const key of [...byKey.keys()].filter(isThai)) {
    for (let end = 1; end <= key.length; end++) thaiStems.add(key.slice(0, end))
  }
  const provinces = areas.filter((area) => !area.parent)
  return { provinces, areas, byKey, thaiStems, byPostcode }
}

async function readPackage(): Promise<Gazetteer> {
  const { getDatabase, setEngMode } = await import("thai-address-universal")
  await setEngMode(true)
  const englishRows = getDatabase()
  await setEngMode(false)
  const english = new Map<string, string>()
  const rows: Row[] = []
  getDatabase().forEach((row, at) => {
    const { province, district, sub_district, postal_code } = row
    // Rows without a postcode are uninhabited islands.
    if (!postal_code || FALSE_ROWS.has(`${sub_district}/${postal_code}`)) return
    const name = RESPELLED[`${district}/${sub_district}`] ?? sub_district
    rows.push([province, district, name, postal_code])
    english.set(province, englishRows[at]?.province ?? province)
    english.set(district, englishRows[at]?.district ?? district)
  })
  return indexAreas(buildTree([...rows, ...MISSING_ROWS]), english)
}

let loading: Promise<Gazetteer> | undefined

/** Built on first use, so that the server's start does not wait for it. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loading ??= readPackage())
}
