/** A fault that the operator can mend. Its message says how, and is printed with no stack. */
export class StartupError extends Error {}
