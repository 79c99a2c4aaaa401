/** Where a formula can begin. In some locales a spreadsheet also splits cells at a semicolon. */
const FORMULA_START = /(^|;[\s"]*)(?=[=+\-@＝＋－＠])/g;
const MONTH =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?/gi;
/** The letters that can be part of a number or a time: 1E5, 2027-01-07T18, 3 pm, 12 A. */
const NUMERIC_LETTERS = /(\d)(\.?e(?=[+-]?\d)|t(?=\d)|\s*[ap]m?$)/gi;
const CONSTANT = /^(true$|false$|[#'])/i;

function readsAsValue(text: string): boolean {
  if (CONSTANT.test(text)) return true;
  return /\d/.test(text) && !/\p{L}/u.test(text.replace(MONTH, "").replace(NUMERIC_LETTERS, "$1"));
}

/**
 * Users' text as a CSV cell that stays text. Quotes don't do that, so an apostrophe goes before
 * whatever a spreadsheet would run as a formula or turn into a number or a date.
 */
export function asTextCell(text: string): string {
  const inert = text.replace(FORMULA_START, "$1'");
  return inert[0] === text[0] && readsAsValue(text) ? `'${inert}` : inert;
}
