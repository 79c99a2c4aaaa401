import escapeHtml from "escape-html";

/** Markup that is safe to send. Only `html` and `trustedHtml` make it. */
export interface Html {
  readonly markup: string;
}

type Piece = Html | Piece[] | string | number | false | null | undefined;

function render(piece: Piece): string {
  if (piece === false || piece == null) return "";
  if (Array.isArray(piece)) return piece.map(render).join("");
  return typeof piece === "object" ? piece.markup : escapeHtml(String(piece));
}

/** A template in which every text is escaped, so that users' text stays text. */
export function html(parts: TemplateStringsArray, ...pieces: Piece[]): Html {
  return {
    markup: parts.map((part, at) => part.replace(/\s+/g, " ") + render(pieces[at])).join(""),
  };
}

/** For markup that the server made itself, such as a QR's SVG. Never for users' text. */
export function trustedHtml(markup: string): Html {
  return { markup };
}
