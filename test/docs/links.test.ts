import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { ROOT } from "@/scripts/release/paths";

const filesIn = (folder: string): string[] =>
  readdirSync(path.join(ROOT, folder)).map((name) => path.join(folder, name));

const PAGES = [".", "docs"].flatMap(filesIn).filter((file) => file.endsWith(".md"));

/** A page without its code blocks, where a comment looks like a heading. */
function proseOf(page: string): string {
  return readFileSync(path.join(ROOT, page), "utf8").replace(/^ *```[^]*?^ *```/gm, "");
}

/** The anchors that GitHub gives a page's headings. */
function anchorsOf(page: string): string[] {
  return [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading = ""]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, "")
      .replaceAll(" ", "-"),
  );
}

function relativeLinksOf(page: string): { link: string; file: string; anchor?: string }[] {
  return [...proseOf(page).matchAll(/\]\((?![a-z]+:)([^)]+)\)/g)].map(([, link = ""]) => {
    const [target, anchor] = link.split("#");
    return { link, file: target ? path.join(path.dirname(page), target) : page, anchor };
  });
}

test.each(PAGES)("every relative link and image in %s resolves", (page) => {
  const broken = relativeLinksOf(page).filter(
    ({ file, anchor }) =>
      !existsSync(path.join(ROOT, file)) || (anchor && !anchorsOf(file).includes(anchor)),
  );
  expect(broken.map(({ link }) => link)).toEqual([]);
});

test("every screenshot is shown on a page", () => {
  const shown = PAGES.flatMap(relativeLinksOf).map(({ file }) => file);
  expect(filesIn("docs/images").filter((image) => !shown.includes(image))).toEqual([]);
});
