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

/** Why a read has no answer, under the names of `ErrorState`'s props. */
export interface Failure {
  error?: string;
  offline?: boolean;
  /** An answer that asking again would not change. */
  refused?: 403 | 404;
}

export function failureOf(error: unknown): Failure {
  return {
    error: error ? problemText(error) : undefined,
    offline: error instanceof NoConnection,
    refused: ([403, 404] as const).find((status) => isRefusal(error, status)),
  };
}
