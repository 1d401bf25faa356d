/**
 * What a request says once staff have answered that a new phone is still the
 * customer's. Their record takes the phone, unless another record has it: then
 * the order moves there, with its money.
 */
export function asSameCustomer(
  customerId: string,
  holder?: { id: string } | null,
): { id?: string; same_person?: true } {
  return holder && holder.id !== customerId
    ? { same_person: true }
    : { id: customerId }
}
