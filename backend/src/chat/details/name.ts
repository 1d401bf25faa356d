import { type Clause, isAside } from "./clauses"
import { type Context, leadsToPlaces } from "./context"
import { type NameRun, nameRuns } from "./name-words"
import { isCommonSpeech } from "./small-talk"
import { COMPANY, PARTICLE, STREET_SIGN, STREET_START } from "./patterns"
import { after, before, overlaps, type Span, TAKEN } from "../text/spans"
import { roles } from "../words/lexicon"

/** Its span includes its label and title. */
export type Name = Span & { name: string; isLabelled?: boolean }
type Candidate = Name & { score: number }

const POINTS = {
  labelled: 20,
  titled: 10,
  full: 4,
  besideDetails: 2,
  afterDeliveryLabel: 2,
  afterAddressLabel: -2,
  amidOtherWords: -1,
  endsInGrammar: -1,
  opensWithTalk: -3,
  inLowerCase: -1,
  afterStreet: -5,
}

/** A longer word on its own is more likely a sentence. */
const LONGEST_FIRST_NAME = 14

const DETAILS_NEXT = new RegExp(`^ ?(?:${PARTICLE})?[^\\p{L}\\d]*${TAKEN}`, "u")
const DETAILS_JUST_BEFORE = new RegExp(`${TAKEN}[^\\p{L}\\d]*$`, "u")

function candidate(clause: Clause, run: NameRun, score: number): Candidate {
  const start = run.start === 0 ? clause.from : clause.start + run.start
  return { name: run.name, start, end: clause.start + run.end, score }
}

/** The text before any street address in the clause, and that address. */
function headAndTail({ text }: Clause): [string, string] {
  const at = text.search(STREET_START)
  return at < 0 ? [text, ""] : [text.slice(0, at), text.slice(at)]
}

function labelledNames(clause: Clause, hasDetails: boolean): Candidate[] {
  const [run] = nameRuns(headAndTail(clause)[0], true)
  // A nickname may be any word, as หน่อย is.
  if (
    !run &&
    clause.label === "name" &&
    hasDetails &&
    /^(?!.*เดิม|นี้|ด้วย|อะไร|ไหน|ผิด|กับ|และ)[ก-๛]{2,6}$/.test(clause.text)
  ) {
    return [
      { name: clause.text, start: clause.from, end: clause.end, score: 1 },
    ]
  }
  if (run?.start !== 0) return []
  if (clause.label === "name") return [candidate(clause, run, POINTS.labelled)]
  // คุณ also means "you", so a title alone is not enough.
  if (!hasDetails && !run.isFull) return []
  return [candidate(clause, run, POINTS.titled + Number(run.isFull))]
}

function bareNames(context: Context, clause: Clause): Candidate[] {
  const [head, tail] = headAndTail(clause)
  // A number that starts no address is a quantity or a size.
  if (tail && !STREET_SIGN.test(tail) && !leadsToPlaces(context, clause)) {
    return []
  }
  return (
    nameRuns(head, false)
      .filter(
        ({ name, isFull }) =>
          isFull || tail || name.length <= LONGEST_FIRST_NAME,
      )
      // A full name before a street stands, though the shop sells แก้ว or Rose.
      .filter(
        ({ name, isFull }) => (isFull && tail) || !context.mentionsGoods(name),
      )
      .map((run) => {
        const isBesideDetails =
          tail !== "" ||
          DETAILS_NEXT.test(after(context.text, clause.start + run.end)) ||
          DETAILS_JUST_BEFORE.test(
            before(context.text, clause.start + run.start),
          )
        const isAmidWords = /\p{L}/u.test(
          head.slice(0, run.start) + head.slice(run.end),
        )
        const score =
          (run.isFull ? POINTS.full : 0) +
          (isBesideDetails ? POINTS.besideDetails : 0) +
          (roles.has(run.name.split(" ").at(-1)!) ? POINTS.endsInGrammar : 0) +
          (run.isFull && isCommonSpeech(run.name.split(" ")[0]!)
            ? POINTS.opensWithTalk
            : 0) +
          (/(?:^| )[a-z]/.test(head.slice(run.start, run.end))
            ? POINTS.inLowerCase
            : 0) +
          (isAmidWords ? POINTS.amidOtherWords : 0) +
          (clause.label === "delivery" ? POINTS.afterDeliveryLabel : 0) +
          (clause.label === "address" ? POINTS.afterAddressLabel : 0)
        return candidate(clause, run, score)
      })
      .filter(({ score }) => score > 0)
  )
}

/** In an address written from the province down, the name may end the street. */
function namesAfterStreet(context: Context, clause: Clause): Candidate[] {
  const { places } = context
  const ending = /(?<=\d )[ก-๛]+ [ก-๛]+$/.exec(clause.text)
  if (!ending || !places || clause.start < places.start) return []
  if (!STREET_SIGN.test(clause.text) || STREET_START.test(ending[0])) return []
  const start = clause.start + ending.index
  return nameRuns(ending[0], false)
    .filter(({ isFull }) => isFull)
    .map(({ name }) => ({
      name,
      start,
      end: clause.end,
      score: POINTS.afterStreet,
    }))
}

/** "ร้านแอน (อัญชลี พรมมา) 416 ถ.ธนาลัย" */
function namesInBrackets({ text, start }: Clause): Candidate[] {
  const found = /^\D*?\((\S+ \S+)\)/.exec(text)
  const [run] =
    found && !STREET_START.test(found[1]!) ? nameRuns(found[1]!, false) : []
  if (!found || !run?.isFull) return []
  const end = start + found[0].length
  return [
    {
      name: run.name,
      start: end - found[1]!.length - 2,
      end,
      score: POINTS.full,
    },
  ]
}

/** With no phone or email, only a full name beside a street address counts. */
function isBesideAddress(context: Context, name: Candidate): boolean {
  const hasStreet = context.clauses.some(
    (clause) =>
      STREET_SIGN.test(clause.text) ||
      (/\d/.test(clause.text) && leadsToPlaces(context, clause)),
  )
  const isPlaceName =
    leadsToPlaces(context, name) ||
    (context.places !== undefined && overlaps(context.places, name))
  const opensAddress =
    name.start === 0 &&
    name.score >= POINTS.besideDetails &&
    context.places !== undefined
  return (
    (name.score >= POINTS.full || opensAddress) && hasStreet && !isPlaceName
  )
}

/** A company's name runs on to its "Co., Ltd.". */
function withCompanyEnding({ text }: Context, name: Candidate): Candidate {
  const [whole] = COMPANY.exec(text.slice(name.start, name.end + 12)) ?? []
  return whole ? { ...name, name: whole, end: name.start + whole.length } : name
}

/** The likeliest name. With no label, it needs a phone or an address too. */
export function findName(
  context: Context,
  hasContact: boolean,
): Name | undefined {
  const hasDetails = hasContact || context.places !== undefined
  const candidates = context.clauses.flatMap((clause) => {
    if (clause.label === "name" || clause.label === "title") {
      const labelled = labelledNames(clause, hasDetails)
      if (labelled.length || clause.label === "title") return labelled
    }
    if (isAside(clause) || context.needsLabels || !hasDetails) return []
    return [
      ...bareNames(context, clause),
      ...namesAfterStreet(context, clause),
      ...namesInBrackets(clause),
    ].filter((each) => hasContact || isBesideAddress(context, each))
  })
  const [first, ...others] = candidates.sort((a, b) => b.score - a.score)
  // "หนูชื่อเมย์" gives way to a full name that stands with the phone or street.
  const isNickname = first && !first.name.includes(" ")
  const fuller = others.find(
    ({ name, score }) =>
      name.includes(" ") && score >= POINTS.full + POINTS.besideDetails,
  )
  const best = (isNickname && fuller) || first
  return (
    best && {
      ...withCompanyEnding(context, best),
      isLabelled: best.score >= POINTS.titled,
    }
  )
}
