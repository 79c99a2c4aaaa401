import fc from "fast-check";
import { expect, test } from "vitest";
import { hasVisitorNamed } from "@/domain/passes/lists";
import { indexByVisitor } from "@/domain/passes/name-index";

const passFor = (...names: string[]) => {
  const guests = names.map((name) => ({ id: name, name, phone: null, vehiclePlate: null }));
  return { guests, visitors: guests };
};
const passes = [
  passFor("Luis Díaz"),
  passFor("Ana María Cruz"),
  passFor("Ana Bell", "Tom Cruz"),
  passFor("Mario O'Brien"),
  passFor("Søren Łukasz"),
  passFor("Hubert Wolfeschlegelsteinhausenbergerdorff"),
];
const search = indexByVisitor(passes);

test.each([
  ["dí", ["Luis Díaz"]],
  ["diaz", ["Luis Díaz"]],
  ["cruz ana", ["Ana María Cruz"]],
  ["maria", ["Ana María Cruz"]],
  ["obrien", ["Mario O'Brien"]],
  ["obrian", ["Mario O'Brien"]],
  ["LUKASZ soren", ["Søren Łukasz"]],
  ["zebra", []],
])("%s finds %j", (query, names) => {
  expect(search(query).map(({ visitors }) => visitors[0]!.name)).toEqual(names);
});

test("the app's search finds whatever the server's does", () => {
  const queries = fc
    .constantFrom(...passes.flatMap(({ guests }) => guests.map(({ name }) => name.split(" "))))
    .chain((words) =>
      fc.tuple(fc.shuffledSubarray(words, { minLength: 1 }), fc.integer({ min: 1, max: 40 })),
    )
    .map(([words, length]) => words.map((word) => word.slice(0, length)).join(" "));
  fc.assert(
    fc.property(queries, (query) => {
      expect(search(query)).toEqual(passes.filter(hasVisitorNamed(query)));
    }),
    { seed: 20270301, numRuns: 500 },
  );
});
