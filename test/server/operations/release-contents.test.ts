import { expect, test } from "vitest";
import { checkContents } from "@/scripts/release/contents";

const shipped = ["/index.ts", "/domain/api/routes.ts", "/node_modules/some-library/dev/index.js"];

test("a bundle of the app and its libraries passes", () => {
  expect(() => checkContents("web", shipped)).not.toThrow();
});

test.each(["/dev/push-channel.ts", "test/support/estate.ts"])("a bundle with %s fails", (stray) => {
  expect(() => checkContents("web", [...shipped, stray])).toThrow(stray);
});

test("paths in a form that the check can't read fail too", () => {
  expect(() => checkContents("web", ["../../domain/api/routes.ts"])).toThrow("can't be checked");
});
