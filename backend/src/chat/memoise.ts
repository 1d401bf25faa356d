/** Works out each text's answer once. Make one per message, as it keeps all. */
export function memoise<Answer extends object | string | number | boolean>(
  answerFor: (text: string) => Answer,
): (text: string) => Answer {
  const answers = new Map<string, Answer>()
  return (text) => {
    const answer = answers.get(text) ?? answerFor(text)
    answers.set(text, answer)
    return answer
  }
}
