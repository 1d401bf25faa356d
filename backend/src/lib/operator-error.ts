/** A fault that whoever runs the program can mend. Printed without a stack. */
export class OperatorError extends Error {}
