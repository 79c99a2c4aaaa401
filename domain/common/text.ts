/**
 * A terminal's colour codes, control characters, direction overrides and the object mark. Joiners
 * stay: scripts need them.
 */
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /\u001b\[[\d;]*[mK]|[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** With Hebrew's points, and Arabic's vowel marks, hamzas and stretching stroke. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640/g;
const PILED_MARKS = /([\p{M}\uff9e-\uff9f]{30})[\p{M}\uff9e-\uff9f]+/gu;
/** Arabic, Persian, Devanagari and Bengali digits, which phones' number pads type in those locales. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const OTHER_ZEROS = [0x9e6, 0x966, 0x6f0, 0x660];
/** Unicode counts two kinds of apostrophe as letters. */
const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+|[\u02bb\u02bc]/gu;

/** Letters that people type in a plainer or a commoner form, and that NFKD leaves whole. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ł: "l",
  ø: "o",
  œ: "oe",
  þ: "th",
  ς: "σ",
  // Persian keyboards have a kaf and a yeh of their own, and Arabic's last yeh may have no dots.
  "\u06a9": "\u0643",
  "\u06cc": "\u064a",
  "\u0649": "\u064a",
};
const UNPLAIN_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/**
 * Normalising sorts each run of combining marks, in time that grows with the square of its length.
 * So a run is first cut at 30, as in Unicode's stream-safe format. No writing needs more.
 */
export function normalised(text: string, form: "NFC" | "NFKC"): string {
  return text.replace(PILED_MARKS, "$1").normalize(form);
}

export function withPlainDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (OTHER_ZEROS.find((zero) => zero <= code) ?? code));
  });
}

/** One line of typed text, as it is stored and shown. */
export function cleanLine(text: string): string {
  const line = normalised(text.replace(UNPRINTABLE, "").replace(/\s+/g, " ").trim(), "NFC");
  return line.replace(INVISIBLE, "").trim() === "" ? "" : line;
}

/** Typed text that keeps its line breaks. */
export function cleanParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(cleanLine)
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** Two names with one key are the same name. Accents count: José is not Jose. */
export function nameKey(name: string): string {
  return cleanLine(normalised(name, "NFKC").replace(INVISIBLE, "")).toUpperCase().toLowerCase();
}

/** The words of a text as search sees them: no case, accents or punctuation. */
export function searchWords(text: string): string[] {
  return withPlainDigits(nameKey(text))
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .replace(UNPLAIN_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(NOT_A_WORD)
    .filter(Boolean);
}

/** A plate or a unit with its spacing and punctuation gone, so that "B-12" equals "b 12". */
export function compactKey(text: string): string {
  return searchWords(text).join("");
}

/** "1 visitor", "3 visitors". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "B-12 · Rosa Mendes", without the parts that are missing. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
