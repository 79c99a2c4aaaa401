import { notAllowed, Refusal } from "@/domain/api/refusal";

/** The server gave no answer. A write may or may not have taken effect. */
export class NoConnection extends Error {
  override readonly name = "NoConnection";

  constructor() {
    super("No connection – try again");
  }
}

const UNEXPECTED_PROBLEM = "Something went wrong – try again";

export function isRefusal(error: unknown, status: number): error is Refusal {
  return error instanceof Refusal && error.status === status;
}

/** What to tell the user about any failure. */
export function problemText(error: unknown): string {
  if (error instanceof NoConnection) return error.message;
  if (!(error instanceof Refusal)) return UNEXPECTED_PROBLEM;
  const unexplained = error.status === 403 && !error.message.includes("not allowed");
  return unexplained ? `${notAllowed().message}. ${error.message}` : error.message;
}
