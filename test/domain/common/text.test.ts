import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { typedPassword } from "@/domain/accounts/passwords";
import { displayCode, makeCode, readCode } from "@/domain/common/codes";
import { tidiedText } from "@/domain/common/fields";
import { toE164 } from "@/domain/common/phone";
import { searchFor } from "@/domain/common/search";
import { cleanLine, cleanParagraphs, nameKey } from "@/domain/common/text";
import { indexTokens, queryTokens } from "@/server/src/platform/search-tokens";
import { openVault } from "@/server/src/platform/vault";

test.each([
  ["Ana Cruz", " ana \u00a0 CRUZ "],
  ["Ana Cruz", "Ａｎａ Cr\u200buz\u200d"],
  ["José", "Jose\u0301"],
  ["Strauß", "STRAUSS"],
])("%j and %j are one name", (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

test("accents tell names apart", () => {
  expect(nameKey("José")).not.toBe(nameKey("Jose"));
});

test("typed text loses what can't be seen, and keeps its paragraphs", () => {
  expect(cleanLine(" Ana\u0000\u202e \n Cruz ")).toBe("Ana Cruz");
  expect(cleanLine("\u200d\u3164 ")).toBe("");
  expect(cleanParagraphs("One \r\n\r\n\r\n\r\nTwo\n")).toBe("One\n\nTwo");
});

const visit = {
  texts: ["Ana María Cruz", "Seán O'Brien", "Łukasz Díaz", "B-12"],
  plates: ["KJA 482-GH"],
};

test.each([
  "dí",
  "diaz",
  "cruz ana",
  "obrien",
  "o’brien",
  "lukasz",
  "b12",
  "B 12",
  "482g",
  "2-gh",
  "ana 482",
])("%j finds the visit", (query) => expect(searchFor(query)(visit)).toBe(true));

test.each(["", " - ", "ruz", "ana smith", "b13", "483"])("%j doesn't", (query) => {
  expect(searchFor(query)(visit)).toBe(false);
});

test("whatever a search matches, its keyed tokens find too", () => {
  const vault = openVault([{ id: "a", bytes: Buffer.alloc(32, 1) }], Buffer.alloc(32, 2));
  const text = fc.string({ unit: fc.constantFrom(..."abÉ1 2-'𠮷"), maxLength: 12 });
  let matches = 0;
  fc.assert(
    fc.property(text, text, fc.nat(12), fc.nat(12), (name, plate, from, length) => {
      const thing = { texts: [name], plates: [plate] };
      const query = [...`${name} ${plate}`].slice(from, from + length).join("");
      if (!searchFor(query)(thing)) return;
      matches++;
      expect(indexTokens(vault, "here", thing)).toEqual(
        expect.arrayContaining(queryTokens(vault, "here", query)),
      );
    }),
    { seed: 3, numRuns: 1000 },
  );
  expect(matches).toBeGreaterThan(200);
});

test("a code reads the same however it is typed", () => {
  let draws = 0;
  const code = makeCode((limit) => (draws += 7) % limit);
  expect(code).toMatch(/^[2-9A-HJKMNP-TV-Z]{8}$/);
  for (const typed of [
    displayCode(code).toLowerCase(),
    ` ${[...code].join(" ")}\n`,
    displayCode(code).replace("-", "–"),
  ]) {
    expect(readCode(typed)).toBe(code);
  }
  expect(readCode("123 456")).toBe("123456");
});

test.each([
  ["+61 0491 570 156", null, "+61491570156"],
  ["0044 7400 123456", null, "+447400123456"],
  ["(+44) 7400 123456", null, "+447400123456"],
  ["+44 (0)7400 123456", "NG", "+447400123456"],
  ["0803 123 4567", "NG", "+2348031234567"],
  ["2348031234567", "NG", "+2348031234567"],
  ["0803 123 4567", null, null],
  ["call me", "NG", null],
])("the phone %j in %s is %s", (typed, country, number) => {
  expect(toE164(typed, country)).toBe(number);
});

test("a pile of combining marks is cut before it is normalised, which would take seconds", () => {
  const pile = `q${"\u0301".repeat(30_000)}${"\u0316".repeat(30_000)}`;
  const hidden = `q${"\u0301\u200b".repeat(9000)}${"\u0316\u200b".repeat(9000)}`;
  const password = (text: string) => typedPassword().cast(text.slice(0, 1000));
  for (const read of [cleanLine, nameKey, readCode, password]) expect(read(pile)?.length).toBe(31);
  expect([cleanLine(hidden).length, nameKey(hidden).length]).toEqual([31, 31]);
  expect(cleanLine("Nguye\u0302\u0303n")).toBe("Nguyễn");
});

test("a huge text is refused without being tidied", () => {
  // Normalising turns this one character into eighteen.
  const huge = "\ufdfa".repeat(40_000);
  const tidy = vi.fn(nameKey);
  expect(tidiedText(tidy).max(2000).isValidSync(huge)).toBe(false);
  expect(tidy).not.toHaveBeenCalled();
  expect(typedPassword().isValidSync(huge)).toBe(false);
});
