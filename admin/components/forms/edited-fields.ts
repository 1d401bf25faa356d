/**
 * The values of the fields that were edited. Sending only these leaves alone
 * whatever someone else changed while the form was open.
 */
export function editedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<string, unknown>>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => dirtyFields[name]),
  ) as Partial<Values>
}
