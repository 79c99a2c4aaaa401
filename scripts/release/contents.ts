const UNSHIPPED = /^\/?((dev|test|bench|scripts)|node_modules\/@gatelight\/(dev|bench))\//;

/** Throws if a bundle was made from a file that must not ship. Paths start at the project root. */
export function checkContents(bundle: string, sources: string[]): void {
  if (!sources.some((source) => /^\/?domain\//.test(source))) {
    throw new Error(`The ${bundle} bundle can't be checked: its sources name no file of domain/.`);
  }
  const strays = sources.filter((source) => UNSHIPPED.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${bundle} bundle holds files that must not ship:\n${strays.join("\n")}`);
  }
}
