// Trains the weights of the chat reader's last stage, or measures how well that works.
// Usage: npx tsx scripts/train-chat.ts [--cross-validate]
import { writeFileSync } from "node:fs"
import { parseArgs } from "node:util"
import { weigh } from "../backend/src/chat/weigh/weigh"
import {
  conversations,
  type Example,
  fixtures,
  openingsOf,
} from "./train-chat/examples"
import { learn, mark, type Marks } from "./train-chat/learn"

const FOLDS = 4
const BARS_TRIED = [0.5, 0.7, 0.8, 0.85, 0.9, 0.95, 0.98]
/** The rules fail less on the chats that they were tuned on, so those teach less. */
const STUDIED_WEIGHT = 0.5
const WEIGHTS = new URL(
  "../backend/src/chat/weigh/weights.json",
  import.meta.url,
)

const { values } = parseArgs({
  options: { "cross-validate": { type: "boolean" } },
})
const required = await fixtures()
const unseen = await conversations("unseen")
const studied = (await conversations("studied"))
  .flat()
  .map((each) => ({ ...each, weight: STUDIED_WEIGHT }))

async function trainOn(shops: Example[][]): Promise<ReturnType<typeof learn>> {
  const chats = shops.flat()
  return learn([...chats, ...(await openingsOf(chats)), ...studied], required)
}

function share(marks: Marks[], holds: (each: Marks) => boolean): string {
  return `${((100 * marks.filter(holds).length) / marks.length).toFixed(1)}%`
}

/** Reads each unseen shop with weights that were trained without it. */
async function crossValidate(): Promise<void> {
  const marks: Marks[][] = BARS_TRIED.map(() => [])
  for (let fold = 0; fold < FOLDS; fold++) {
    const tested = unseen.filter((_, at) => at % FOLDS === fold)
    const model = await trainOn(unseen.filter((shop) => !tested.includes(shop)))
    for (const chat of tested.flat()) {
      const odds = weigh(chat, model)
      BARS_TRIED.forEach((bar, at) => marks[at]!.push(mark(chat, odds, bar)))
    }
  }
  console.table(
    marks.map((all, at) => ({
      bar: BARS_TRIED[at],
      chats: all.length,
      "cart right": share(all, ({ isRight }) => isRight),
      "wrong line": share(all, ({ hasWrongLine }) => hasWrongLine),
      "silent miss": share(all, (each) => !Object.values(each).includes(true)),
      "right, but queried": share(
        all.filter(({ isRight }) => isRight),
        ({ asks }) => asks,
      ),
    })),
  )
}

async function train(): Promise<void> {
  const { search, rank, failing } = await trainOn(unseen)
  const weights = {
    search: Object.fromEntries(search),
    rank: Object.fromEntries(rank),
  }
  writeFileSync(WEIGHTS, `${JSON.stringify(weights, null, 2)}\n`)
  for (const { text } of failing) console.error(`Still misread:\n${text}\n`)
  if (failing.length) process.exitCode = 1
}

await (values["cross-validate"] ? crossValidate() : train())
