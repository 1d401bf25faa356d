import type { ReactNode } from "react"
import { View } from "react-native"
import { useDisplay } from "@/providers/member"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Step } from "@/store/draft"
import {
  newAliasesOf,
  type Question,
  questionsOf,
  stepOf,
} from "@/store/questions"
import {
  AliasOffer,
  NotUnderstood,
  WhichProduct,
  WhoIsShop,
} from "./goods-questions"
import { QuestionCard, type Reply } from "./question-card"
import { type Option, worded } from "./question-words"

function Asked({ question }: { question: Question }): ReactNode {
  const { change } = useDraftHandle()
  const { money } = useDisplay()
  if (question.kind === "who_is_shop") return <WhoIsShop question={question} />
  if (question.kind === "choice") return <WhichProduct question={question} />
  if (question.kind === "unread") return <NotUnderstood question={question} />
  const { title, options = [], dismissal } = worded(question, money)
  const reply = ({ label, rule }: Option): Reply => ({
    label,
    onPress: () => change(rule),
  })
  return (
    <QuestionCard
      title={title}
      quote={question.text}
      replies={options.map(reply)}
      dismissal={reply(dismissal)}
    />
  )
}

/** On step 2 it stands under the phone that raised it. */
export function MatchQuestion(): ReactNode {
  const match = useDraft((draft) =>
    questionsOf(draft).find(({ kind }) => kind === "match"),
  )
  return match && <Asked question={match} />
}

type QuestionsProps = { step: Step; className?: string }

/** A step's own questions. Review has all that are left, so that none is placed unseen. */
export function Questions({ step, className = "" }: QuestionsProps): ReactNode {
  const draft = useDraft((whole) => whole)
  const isHere = (home: Step): boolean => step === home || step === "review"
  const questions = questionsOf(draft).filter((each) =>
    isHere(each.kind === "match" ? "review" : stepOf(each)),
  )
  const lessons = isHere("products") ? newAliasesOf(draft) : []
  if (questions.length + lessons.length === 0) return null
  return (
    <View className={`gap-3 ${className}`}>
      {lessons.map((lesson) => (
        <AliasOffer key={lesson.key} lesson={lesson} />
      ))}
      {questions.map((question) => (
        <Asked key={question.key} question={question} />
      ))}
    </View>
  )
}
