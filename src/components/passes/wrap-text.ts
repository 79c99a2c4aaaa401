/** In ems, on the generous side: SVG can't measure text, and the typeface differs by device. */
function widthOf(text: string): number {
  return [...text].reduce((width, letter) => {
    if (/[ .,:;'!()ijlI-]/.test(letter)) return width + 0.34;
    if (/[mwMW@]/.test(letter) || letter >= "\u1100") return width + 1.05;
    return width + (letter === letter.toLowerCase() ? 0.64 : 0.78);
  }, 0);
}

/** Breaks text into lines of at most `ems`, between words where it can. SVG text doesn't wrap. */
export function wrapText(text: string, ems: number): string[] {
  // A short aside, such as "(Lagos time)", counts as one word.
  const pieces = (text.match(/\s*(\([^()]{1,24}\)|\S+)/g) ?? []).flatMap((word) =>
    widthOf(word) > ems ? [...word] : word,
  );
  const lines: string[] = [];
  let line = "";
  for (const piece of pieces) {
    if (widthOf(line + piece) > ems) {
      lines.push(line);
      line = "";
    }
    line = (line + piece).trimStart();
  }
  return [...lines, line];
}
