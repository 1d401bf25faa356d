import { readdirSync } from "node:fs"

const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort()

const wordings = readdirSync(__dirname)
  .filter((file) => /^(?!define)[^.]+\.ts$/.test(file))
  .flatMap((file) => Object.values(jest.requireActual(`./${file}`)))
  .flatMap((words) => Object.entries(words))

test("each Thai sentence has the placeholders of its English one", () => {
  expect(wordings.length).toBeGreaterThan(100)
  const unlike = wordings.filter(
    ([, { en, th }]) =>
      !th || String(placeholders(en)) !== String(placeholders(th)),
  )
  expect(unlike).toEqual([])
})
