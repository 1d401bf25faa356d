/** A piece of work, and the means to answer whoever waits for it. */
export type Ticket<Item, Result> = Item & {
  resolve: (result: Result | Promise<Result>) => void
  reject: (error: unknown) => void
}

/**
 * Works on one batch at a time for each key. An item that finds its key idle
 * starts at once; those that arrive meanwhile make up the next batch.
 */
export function inBatches<Item extends object, Result>(
  largest: number,
  work: (batch: Ticket<Item, Result>[], key: string) => Promise<void>,
): (key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, Ticket<Item, Result>[]>()

  async function drain(
    key: string,
    queue: Ticket<Item, Result>[],
  ): Promise<void> {
    queues.set(key, queue)
    while (queue.length > 0) {
      const batch = queue.splice(0, largest)
      await work(batch, key).catch((error: unknown) =>
        batch.forEach(({ reject }) => reject(error)),
      )
    }
    queues.delete(key)
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const ticket = { ...item, resolve, reject }
      const queue = queues.get(key)
      if (queue) queue.push(ticket)
      else void drain(key, [ticket])
    })
}
