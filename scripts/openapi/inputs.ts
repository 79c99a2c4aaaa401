import type { Definition } from "ts-json-schema-generator";
import type { SchemaDescription, SchemaInnerTypeDescription, SchemaObjectDescription } from "yup";

type Field = SchemaDescription & Partial<SchemaObjectDescription & SchemaInnerTypeDescription>;

const BOUNDS: Record<string, [string, string]> = {
  string: ["minLength", "maxLength"],
  array: ["minItems", "maxItems"],
  number: ["minimum", "maximum"],
};
/** By the names of the tests in `domain/common/fields`. */
const FORMATS: Record<string, string> = { instant: "date-time", day: "date", email: "email" };

/** The JSON Schema of what a yup schema's `describe()` gives. */
export function inputSchema(field: Field): Definition {
  const isWhole = field.tests.some(({ name }) => name === "integer");
  const type = isWhole ? "integer" : field.type;
  const schema: Record<string, unknown> = { type: field.nullable ? [type, "null"] : type };
  const [least = "", most = ""] = BOUNDS[field.type] ?? [];

  for (const { name = "", params = {} } of field.tests) {
    if (typeof params.min === "number") schema[least] = params.min;
    if (typeof params.max === "number") schema[most] = params.max;
    if (params.regex instanceof RegExp) schema.pattern = params.regex.source;
    if (FORMATS[name]) schema.format = FORMATS[name];
  }
  if (field.oneOf.length > 0) schema.enum = field.nullable ? [...field.oneOf, null] : field.oneOf;
  if (field.innerType) schema.items = inputSchema(field.innerType as Field);
  if (field.fields) {
    const members = Object.entries(field.fields as Record<string, Field>);
    const required = members.filter(([, member]) => !member.optional).map(([name]) => name);
    schema.properties = Object.fromEntries(
      members.map(([name, member]) => [name, inputSchema(member)]),
    );
    if (required.length > 0) schema.required = required;
  }
  return schema;
}
