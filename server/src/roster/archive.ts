import { buffer } from "node:stream/consumers";
import { SaxesParser } from "saxes";
import yauzl from "yauzl";
import { MOST_BYTES, notAWorkbook, tooManyBytes } from "@/domain/roster/files";
import { inPieces } from "./pacing";

/** An XML element, with names free of their namespace prefixes. */
export interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  parent?: Element;
}

/** Visits each element of one XML file as it closes. A file that isn't there has none. */
export type WalkPart = (path: string, visit: (element: Element) => void) => Promise<void>;

const MOST_PARTS = 2000;

const unprefixed = (name: string): string => name.slice(name.indexOf(":") + 1);

async function walkXml(bytes: Uint8Array, visit: (element: Element) => void): Promise<void> {
  const parser = new SaxesParser();
  let current: Element | undefined;
  const addText = (text: string): void => {
    if (current) current.text += text;
  };
  parser.on("opentag", (tag) => {
    const attributes: Element["attributes"] = {};
    for (const name in tag.attributes) attributes[unprefixed(name)] = tag.attributes[name];
    current = { name: unprefixed(tag.name), attributes, text: "", parent: current };
  });
  parser.on("text", addText);
  parser.on("cdata", addText);
  parser.on("closetag", () => {
    if (current) visit(current);
    current = current?.parent;
  });
  const decoder = new TextDecoder("utf-8", { fatal: true });
  for await (const piece of inPieces(bytes)) parser.write(decoder.decode(piece, { stream: true }));
  parser.close();
}

/** Opens a zip of XML files, after checking what all of it would unpack to. */
export async function openArchive(bytes: Uint8Array): Promise<WalkPart> {
  // yauzl stops unpacking a file that outgrows its stated size, so the stated sizes can be trusted.
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes), { validateEntrySizes: true });
  const parts = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  if (zip.entryCount > MOST_PARTS) throw notAWorkbook();
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MOST_BYTES) throw tooManyBytes();
    parts.set(`/${entry.fileName}`.toLowerCase(), entry);
  }
  return async (path, visit) => {
    const entry = parts.get(path.toLowerCase());
    // Each is read once, or many sheets that name one file could multiply the work.
    parts.delete(path.toLowerCase());
    if (entry) await walkXml(await buffer(await zip.openReadStreamPromise(entry)), visit);
  };
}
