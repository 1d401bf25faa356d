import { blank, uuid } from "@/test/drafts"
import { preselect, refreshMethods } from "./methods"

const method = (n, label) => ({
  id: uuid(n),
  label,
  fee_minor: 4000,
  in_person: false,
})

test("a preselected method that is withdrawn is told of, and never swapped in silence", () => {
  const offering = (delivery) => ({ delivery: [delivery], payment: [] })
  const later = offering(method(2, "Express"))
  const draft = preselect(blank, offering(method(1, "Post")))

  expect(refreshMethods(preselect(draft, later), later)).toMatchObject({
    delivery: null,
    news: [{ kind: "withdrawn", label: "Post" }],
  })
})
