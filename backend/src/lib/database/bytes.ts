// Prisma copies bytes many times over: a megabyte takes it 50 ms, and tens of
// megabytes that it keeps. So it carries a ticket, which the pool redeems.
import { randomUUID } from "node:crypto"

const TICKET_LENGTH = 36

const waiting = new Map<string, Buffer>()

/** Wherever `write` stores the ticket, the database gets `bytes`. */
export async function withTicketFor<Result>(
  bytes: Buffer,
  write: (ticket: Buffer<ArrayBuffer>) => Promise<Result>,
): Promise<Result> {
  const ticket = randomUUID()
  waiting.set(ticket, bytes)
  try {
    return await write(Buffer.from(ticket))
  } finally {
    waiting.delete(ticket)
  }
}

export function redeemTickets(values?: unknown[]): unknown[] | undefined {
  if (waiting.size === 0) return values
  return values?.map((value) =>
    Buffer.isBuffer(value) && value.length === TICKET_LENGTH
      ? (waiting.get(value.toString()) ?? value)
      : value,
  )
}
