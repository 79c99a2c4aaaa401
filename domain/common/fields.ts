import * as yup from "yup";
import { PHONE_PROBLEM, toE164 } from "./phone";
import { cleanLine, cleanParagraphs } from "./text";
import { isLocalDay } from "./time";

/** What schemas read from yup's `context`. The server sets `now`; a form may set both. */
export interface RuleContext {
  /** The device's clock where absent. */
  now?: Date;
  /** The country whose local phone formats are understood; null for none. */
  country?: string | null;
}

export function ruleContext(test: yup.TestContext): RuleContext & { now: Date } {
  const context: RuleContext = test.options.context ?? {};
  return { ...context, now: context.now ?? new Date() };
}

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)$/;
const EMAIL = /^[^\s@<>()[\],;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export function isId(text: string): boolean {
  return ID.test(text);
}

/** yup's own transform reads this from the schema that it was built with, not from a copy. */
function uncoerced<Schema extends yup.Schema>(schema: Schema): Schema {
  return schema.withMutation((same) => same.clone({ coerce: false }));
}

/** Text exactly as sent. Other JSON values are refused, not turned into text. */
export function exactText() {
  return uncoerced(yup.string()).typeError("Must be text");
}

/** Twice what the longest field holds. */
const LONGEST_TIDIED = 4000;

/** Text that `tidy` rewrites before any rule sees it. A huge one is only cut, and fails its limit. */
export function tidiedText(tidy: (text: string) => string | null) {
  return exactText().transform((value: unknown) => {
    if (typeof value !== "string") return value;
    return value.length > LONGEST_TIDIED ? value.slice(0, LONGEST_TIDIED) : tidy(value);
  });
}

const tooLong = (max: number): string => `Use at most ${max} characters`;

/** One required line. `missing` is the message for an empty one, such as "Enter a name". */
export function line(missing: string, min: number, max: number) {
  return tidiedText(cleanLine)
    .required(missing)
    .test("min", `Use at least ${min} characters`, (text) => !text || text.length >= min)
    .max(max, tooLong(max));
}

/** One line that may be left out. A blank one becomes null. */
export function optionalLine(max: number) {
  return tidiedText((text) => cleanLine(text) || null)
    .max(max, tooLong(max))
    .nullable();
}

export function paragraphs(missing: string, max: number) {
  return tidiedText(cleanParagraphs).required(missing).max(max, tooLong(max));
}

export function id() {
  return tidiedText((text) => text.toLowerCase()).matches(ID, "Not a valid id");
}

export function choice<const Option extends string>(options: readonly Option[]) {
  return exactText().oneOf(options, `Choose one of: ${options.join(", ")}`);
}

export function flag() {
  return uncoerced(yup.boolean()).typeError("Must be true or false");
}

export function wholeNumber(min: number, max: number) {
  const problem = `Must be a whole number from ${min} to ${max}`;
  return uncoerced(yup.number())
    .typeError(problem)
    .integer(problem)
    .min(min, problem)
    .max(max, problem);
}

export function instant() {
  return exactText().test(
    "instant",
    "Use a date and time with an offset, like 2027-01-07T18:00:00Z",
    (text) =>
      text == null ||
      (isLocalDay(INSTANT.exec(text)?.[1] ?? "") && !Number.isNaN(Date.parse(text))),
  );
}

export function day() {
  return exactText().test(
    "day",
    "Use a date like 2027-01-07",
    (text) => text == null || isLocalDay(text),
  );
}

export function isEmail(text: string): boolean {
  return text.length <= 254 && EMAIL.test(text);
}

/** Trimmed and lower-cased. A blank one becomes null. */
export function email() {
  return tidiedText((text) => cleanLine(text).toLowerCase() || null)
    .nullable()
    .test(
      "email",
      "Enter an e-mail address like ana@example.com",
      (text) => !text || isEmail(text),
    );
}

/**
 * A phone number as typed. It is checked here only when the context names a `country`: the server
 * learns the country later, and then calls `requirePhone`.
 */
export function phone() {
  return optionalLine(40).test("phone", PHONE_PROBLEM, (text, test) => {
    const { country } = ruleContext(test);
    return !text || country === undefined || toE164(text, country) !== null;
  });
}

export function cursor() {
  return exactText().max(200, "Not a cursor from this list");
}

/** A JSON object. Fields that the shape doesn't name are dropped. */
export function fields<Shape extends yup.ObjectShape>(shape: Shape) {
  return yup.object(shape).typeError("Must be an object");
}

/** A list whose length is checked before its items, so that a huge one is refused at once. */
export function list<Item>(item: yup.ISchema<Item>, max: number, tooMany: string) {
  return yup
    .array(item)
    .typeError("Must be a list")
    .transform((value: unknown) =>
      Array.isArray(value) ? (value.slice(0, max + 1) as unknown[]) : value,
    )
    .max(max, tooMany);
}
