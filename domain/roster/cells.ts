import { isEmail } from "@/domain/common/fields";
import { displayPhone, toE164 } from "@/domain/common/phone";
import { cleanLine, searchWords } from "@/domain/common/text";
import { LONGEST_UNIT } from "@/domain/communities/schemas";
import { type Role, ROLES } from "@/domain/communities/types";

/** What a cell gave. A problem beside a value is a doubt; beside null, the cell is of no use. */
export interface Reading<Value = string> {
  value: Value | null;
  problem?: string;
}

const LONGEST_NAME = 80;
/** More than any cell that can be read. The rest is cut before patterns run over it. */
const LONGEST_CELL = 400;

const NOTHING = /^([-–—]+|n\/a|nil|none|null|nan|unknown|tbc|tbd|\?+)$/i;
const FORMULA_ERROR = /^#(n\/a|[a-z/0]+[!?]|#+)$/i;
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;
const THOUSANDS = /^[1-9]\d?[,. ]\d{3}$/;
const MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)";
const DATE = new RegExp(
  `^(\\d\\d?[- ]${MONTH}([- ]\\d{2,4})?|${MONTH}-\\d\\d|(19|20)\\d\\d-\\d\\d-\\d\\d([ T].*)?|\\d\\d?[/.]\\d\\d?[/.](19|20)\\d\\d)$`,
  "i",
);
/** The replacement mark, and UTF-8 that an earlier program took for Windows text. */
const GARBLED = /\ufffd|[ÂÃ][\u00a1-\u00bf]|â€/;

const ROLE_WORDS: Record<Role, RegExp> = {
  resident:
    /^((co |home ?)?owner|resident|tenant|renter|occupant|occupier|landlord|landlady|member|family|spouse|householder| )+s?$/,
  guard: /^(guard|security|security (guard|officer|staff)|gate ?(man|keeper)|watchman)s?$/,
  admin: /^((estate|property|community|facility) )?(admin|administrator|manager)s?$/,
};

const faulty = (problem: string): Reading<never> => ({ value: null, problem });
const quoted = (text: string): string => `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;

/** A cell's text, less the wrappings by which exports keep text from becoming a number. */
export function cellText(cell = ""): string {
  const text = cleanLine(cell.slice(0, LONGEST_CELL))
    .replace(/[０-９]/g, (digit) => digit.normalize("NFKC"))
    .replace(/^="(.*)"$/, "$1")
    .replace(/^'(?=[\d+])/, "")
    .replace(/^(\d+)\.0$/, "$1");
  return NOTHING.test(text) && text !== "Nan" ? "" : text;
}

function readText(what: string, text: string, longest: number): Reading {
  if (FORMULA_ERROR.test(text)) return faulty(`The ${what} is the spreadsheet error ${text}`);
  if (GARBLED.test(text)) {
    return faulty(`The ${what} ${quoted(text)} was garbled when it was saved. Type it again`);
  }
  if (text.length > longest) return faulty(`The ${what} is longer than ${longest} characters`);
  return { value: text };
}

export function readUnit(text: string, block: string, street: string): Reading {
  if (DATE.test(text) || SCIENTIFIC.test(text)) {
    const kind = DATE.test(text) ? "date" : "number";
    return faulty(
      `A spreadsheet turned the unit into the ${kind} ${quoted(text)}. Format the column as Text, and type it again`,
    );
  }
  if (text === "" || FORMULA_ERROR.test(text)) return readText("unit", text, LONGEST_UNIT);
  const namesBlock =
    /^(\p{L}+|\d+(?=[- /]))/u.exec(text)?.[0].toLowerCase() === block.toLowerCase();
  const inBlock = block && !(namesBlock && text.length > block.length) ? `${block}-${text}` : text;
  const unit = readText("unit", `${inBlock} ${street}`.trim(), LONGEST_UNIT);
  if (!THOUSANDS.test(text)) return unit;
  // "1.001" may be unit 1001 with a thousands mark, or flat 001 of building 1.
  const digits = text.replace(/\D/, "");
  return { problem: `The unit stays ${quoted(text)}. If it means ${digits}, write it so`, ...unit };
}

export function readName(text: string): Reading {
  if (text === "") return faulty("There is no name");
  if (text.includes("@") || !/\p{L}/u.test(text)) return faulty(`${quoted(text)} is not a name`);
  return readText("name", text, LONGEST_NAME);
}

export function readRole(text: string): Reading<Role> {
  if (text === "") return { value: "resident" };
  const words = searchWords(text).join(" ");
  const role = ROLES.find((candidate) => ROLE_WORDS[candidate].test(words));
  return role
    ? { value: role }
    : faulty(`${quoted(text)} is not a role. Use resident, guard or admin`);
}

export function readEmail(text: string): Reading {
  const bare = (/^[^<@]*<([^<>]+)>$/.exec(text)?.[1] ?? text).toLowerCase().replace(/^mailto:/, "");
  const addresses = bare.split(/\s*[,;]\s*|\s+(?:\/\s+)?/).filter(Boolean);
  const [first] = addresses;
  if (!first || !addresses.every(isEmail) || GARBLED.test(text)) {
    return faulty(`${quoted(text)} is not an e-mail address`);
  }
  const several = addresses.length > 1;
  return {
    value: first,
    problem: several ? `Of several addresses, only ${first} is used` : undefined,
  };
}

export function readPhone(text: string, country: string | null): Reading {
  if (SCIENTIFIC.test(text)) {
    return faulty(
      `A spreadsheet shortened the phone to ${quoted(text)}, and digits are lost. Import the .xlsx file, or format the column as Text and type it again`,
    );
  }
  const number = toE164(text.replace(/^tel:/i, ""), country);
  if (number) return { value: number };

  const [first, second] = text.split(/[/,;]| or /, 2).map((part) => toE164(part, country));
  if (first && second) {
    return { value: first, problem: `Of several phones, only ${displayPhone(first)} is used` };
  }
  // A spreadsheet drops the plus of a number from abroad. A short one may be a local slip instead.
  const abroad = /^[1-9]\d{10,}$/.test(text) ? toE164(`+${text}`) : null;
  if (abroad) {
    return {
      value: abroad,
      problem: `${quoted(text)} has no plus, and is read as ${displayPhone(abroad)}`,
    };
  }
  return faulty(`${quoted(text)} is not a phone number. Check its digits, or add its country code`);
}
