/** Control characters, direction overrides and the object mark. Joiners stay: scripts need them. */
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const PILED_MARKS = /([\p{M}\uff9e-\uff9f]{30})[\p{M}\uff9e-\uff9f]+/gu;
const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+/gu;

/** Latin letters that people type without their stroke or ligature, and that NFKD leaves whole. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ł: "l",
  ø: "o",
  œ: "oe",
  þ: "th",
};

/**
 * Normalising sorts each run of combining marks, in time that grows with the square of its length.
 * So a run is first cut at 30, as in Unicode's stream-safe format. No writing needs more.
 */
export function normalised(text: string, form: "NFC" | "NFKC"): string {
  return text.replace(PILED_MARKS, "$1").normalize(form);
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
  return nameKey(text)
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .replace(/[æđðłøœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/ς/g, "σ")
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
