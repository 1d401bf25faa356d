export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>

/** Runs the work that it is given one piece at a time, in order. */
export function takingTurns(): InTurn {
  let previous = Promise.resolve()
  const forget = (): void => {}
  return (work) => {
    const result = previous.then(work)
    previous = result.then(forget, forget)
    return result
  }
}
