/** A failure that whoever ran the command can mend. It is printed as one line, with no stack. */
export class OperatorError extends Error {}
