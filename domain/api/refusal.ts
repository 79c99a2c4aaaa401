/** Maps a path such as `visitors[1].name` to its message. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  error: { code: string; message: string; fields?: FieldErrors };
}

/** An answer of "no", as rules throw it, the server sends it and the app's client rethrows it. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly status: number;
  /** Stable, for programs. `message` is for people. */
  readonly code: string;
  readonly fields?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(
    status: number,
    code: string,
    message: string,
    detail: { fields?: FieldErrors; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = detail.fields;
    this.retryAfterSeconds = detail.retryAfterSeconds;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function notSignedIn(): Refusal {
  return new Refusal(401, "not_signed_in", "Sign in to continue");
}

export function notAllowed(): Refusal {
  return new Refusal(403, "not_allowed", "You are not allowed to do that");
}

/** Also the answer for something that exists but that the caller may not see. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, "not_found", `That ${thing} was not found`);
}

export function wrongState(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, "too_large", message);
}

export function invalid(fields: FieldErrors): Refusal {
  const message = Object.values(fields)[0] ?? "Check what you entered";
  return new Refusal(422, "invalid", message, { fields });
}

/** `what` is a sentence without its full stop, such as "Too many wrong codes". */
export function tooOften(what: string, retryAfterSeconds: number): Refusal {
  const seconds = Math.max(1, Math.ceil(retryAfterSeconds));
  const [count, unit] = seconds < 60 ? [seconds, "second"] : [Math.ceil(seconds / 60), "minute"];
  const message = `${what}. Try again in ${count} ${unit}${count === 1 ? "" : "s"}.`;
  return new Refusal(429, "too_often", message, { retryAfterSeconds: seconds });
}

export function keyReused(): Refusal {
  return wrongState("key_reused", "This Idempotency-Key was used for a different request");
}
