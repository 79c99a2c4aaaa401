import { writeFile } from "node:fs/promises";
import { format } from "prettier";
import { OPENAPI_FILE, openApiDocument } from "./document";

const text = await format(JSON.stringify(openApiDocument()), { parser: "json", printWidth: 100 });
await writeFile(OPENAPI_FILE, text);
