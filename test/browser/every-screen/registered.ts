import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import ts from "typescript";

const APP = path.resolve(import.meta.dirname, "../../../app");
const SEGMENT_TYPES: Record<string, string> = { HomeSegment: "Home", RequestSegment: "Requests" };

function propertyOf(node: ts.Node, name: string): ts.Expression | undefined {
  if (!ts.isObjectLiteralExpression(node)) return undefined;
  return node.properties.filter(ts.isPropertyAssignment).find((one) => one.name.getText() === name)
    ?.initializer;
}

const textOf = (literal: ts.Node): string => JSON.parse(literal.getText());

/** Each screen, tab and segment with its title. It is read from the source, which Node can't load. */
export function registeredScreens(): Map<string, string> {
  const titles = new Map<string, string>();

  function visit(node: ts.Node): void {
    if (ts.isPropertyAssignment(node) && propertyOf(node.initializer, "path")) {
      const title = propertyOf(node.initializer, "title");
      if (title) titles.set(node.name.getText(), textOf(title));
    }
    if (ts.isTypeAliasDeclaration(node)) {
      const tab = SEGMENT_TYPES[node.name.text];
      if (tab && ts.isUnionTypeNode(node.type)) {
        for (const segment of node.type.types) titles.set(`${tab}/${textOf(segment)}`, tab);
      }
      if (node.name.text === "TabParams" && ts.isTypeLiteralNode(node.type)) {
        for (const { name } of node.type.members) titles.set(name!.getText(), name!.getText());
      }
    }
    node.forEachChild(visit);
  }

  for (const file of readdirSync(APP, { recursive: true, encoding: "utf8" })) {
    if (!/\.tsx?$/.test(file)) continue;
    const source = readFileSync(path.join(APP, file), "utf8");
    visit(ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true));
  }
  // It only holds the tabs.
  titles.delete("Tabs");
  return titles;
}
