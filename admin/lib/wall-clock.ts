/** A moment as a zone's clock shows it: YYYY-MM-DDTHH:mm. */
export function wallClock(moment: Date, timeZone: string): string {
  // Sweden writes the parts in ISO order; engines differ on what goes between.
  const [year, month, day, hour, minute] = new Intl.DateTimeFormat("sv-SE", {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    timeZone,
  })
    .format(moment)
    .split(/\D+/)
  return `${year}-${month}-${day}T${hour}:${minute}`
}
