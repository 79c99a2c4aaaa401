import path from "node:path";
import {
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  type Definition,
  SchemaGenerator,
  ts,
} from "ts-json-schema-generator";
import { ROOT } from "@/scripts/release/paths";

export interface AnswerSchemas {
  /** By the route's name, with `ErrorBody` besides. */
  answers: Record<string, Definition>;
  /** The named types that the answers refer to. */
  schemas: Record<string, Definition>;
}

/** The `Pass` of `checkIn: answers<Pass>().to(...)`. */
function answerType(node: ts.Node): ts.TypeNode | undefined {
  if (ts.isPropertyAccessExpression(node)) return answerType(node.expression);
  if (!ts.isCallExpression(node)) return undefined;
  return node.expression.getText() === "answers"
    ? node.typeArguments?.[0]
    : answerType(node.expression);
}

/** OpenAPI allows no brackets in a name, so `Page<Pass>` becomes `PageOfPass`. */
function componentName(typeName: string): string {
  return decodeURIComponent(typeName).replaceAll("<", "Of").replace(/\W/g, "");
}

/** Reads each route's answer from the types of the route tables. */
export function answerSchemas(): AnswerSchemas {
  const config = {
    ...DEFAULT_CONFIG,
    path: path.join(ROOT, "domain/*/{routes,refusal}.ts"),
    tsconfig: path.join(ROOT, "tsconfig.json"),
    additionalProperties: true,
    skipTypeCheck: true,
    topRef: false,
  };
  const program = createProgram(config);
  const generator = new SchemaGenerator(
    program,
    createParser(program, config),
    createFormatter(config),
    config,
  );
  const found: AnswerSchemas = { answers: {}, schemas: {} };

  function add(name: string, type: ts.Node): void {
    const { $schema, definitions = {}, ...schema } = generator.createSchemaFromNodes([type]);
    found.answers[name] = schema;
    for (const [typeName, definition] of Object.entries(definitions)) {
      found.schemas[componentName(typeName)] = definition as Definition;
    }
  }

  function visit(node: ts.Node): void {
    if (ts.isInterfaceDeclaration(node) && node.name.text === "ErrorBody") add("ErrorBody", node);
    const type = ts.isPropertyAssignment(node) && answerType(node.initializer);
    if (type) add(node.name.getText(), type);
    else node.forEachChild(visit);
  }

  for (const file of [...program.getRootFileNames()].sort())
    program.getSourceFile(file)?.forEachChild(visit);
  return JSON.parse(JSON.stringify(found), (key, value: string) =>
    key === "$ref" ? `#/components/schemas/${componentName(path.posix.basename(value))}` : value,
  ) as AnswerSchemas;
}
