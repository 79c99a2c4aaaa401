import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const APP = ["index.ts", "app/**", "src/**"];
const TYPED = ["{index,app.config}.ts", "{app,src,domain,server,dev,bench,scripts}/**/*.{ts,tsx}"];
const COLOUR = String.raw`/(^|[\s:,("'])#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})($|[\s;,)}"'])|\b(rgb|hsl)a?\(/i`;

const folders = (names, message, allowTypeImports = false) => ({
  regex: `^@/(${names.join("|")})(/|$)`,
  message,
  allowTypeImports,
});
const parents = { regex: String.raw`^\.\./`, message: "Import from the root, with @/." };
const unshipped = folders(["dev", "test", "bench", "scripts"], "The release doesn't hold it.");
const server = folders(["server"], "App and server meet only in domain/.");
const app = folders(["app", "src"], "App and server meet only in domain/.");
const nodeOnly = { regex: "^node:", message: "This code also runs on phones and in browsers." };
const above = (...names) =>
  folders(names, "Imports run one way: screens, components, hooks, API, domain.", true);
const SERVER_ORDER = "Imports run one way: routes and jobs, services, queries, platform.";
const serverFiles = (names) => ({
  regex: String.raw`^(\.|@/server/src/(?!platform/)[\w-]+)/(${names})$`,
  message: SERVER_ORDER,
  allowTypeImports: true,
});

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [parents, unshipped, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".cache", "dev/.local", "test-results", "android", "ios"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: TYPED,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: "tsconfig.source.json", tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      // Event handlers may be async, and an interface may ask for a promise that needs no await.
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/no-unnecessary-type-assertion": "off",
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "max-lines": ["error", { max: 300, skipBlankLines: true, skipComments: true }],
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "always" }],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: [String.raw`\.(png|ttf|wasm)$`] },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["**/*.cjs"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
  { files: ["test/**"], rules: { "no-empty-pattern": "off" } },
  {
    files: ["{app,src,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: [...APP, "domain/**", "server/src/**"],
    ignores: ["src/theme/**", "domain/common/palette.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map((selector) => ({
          selector,
          message: "Take colours from the theme.",
        })),
      ],
    },
  },
  { files: [...APP, "domain/**"], rules: { "no-console": "error" } },

  forbid(APP, server, nodeOnly),
  forbid(["src/**"], server, nodeOnly, above("app")),
  forbid(["src/hooks/**"], server, nodeOnly, above("app", "src/components")),
  forbid(["src/api/**"], server, nodeOnly, above("app", "src/components", "src/hooks")),
  forbid(["domain/**"], server, app, nodeOnly),
  forbid(["server/src/**"], app),
  forbid(["server/src/*/*service.ts"], app, serverFiles("index|routes|handlers")),
  forbid(["server/src/*/*queries.ts"], app, serverFiles("index|routes|handlers|jobs|service")),
  forbid(["server/src/platform/**"], app, {
    regex: "^@/server/src/(?!platform/)",
    message: SERVER_ORDER,
    allowTypeImports: true,
  }),
);
