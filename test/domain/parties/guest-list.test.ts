import fc from "fast-check";
import { expect, test } from "vitest";
import { readGuestList } from "@/domain/parties/guest-list";

const read = (text: string) =>
  readGuestList(text).guests.map(({ name, phone, vehiclePlate }) =>
    [name, phone, vehiclePlate].filter(Boolean).join(" | "),
  );
const THREE = ["Ana Cruz", "Ben O'Neil", "Chidi Eze-Obi"];

test.each([
  ["one a line", "Ana Cruz\nBen O'Neil\nChidi Eze-Obi"],
  ["Windows line ends and blank lines", "\ufeffAna Cruz\r\n\r\n  Ben O'Neil \r\nChidi Eze-Obi\r\n"],
  ["numbering", "1. Ana Cruz\n2) Ben O'Neil\n(3) Chidi Eze-Obi\n4.\n"],
  ["tight and bare numbering", "1.Ana Cruz\n2 Ben O'Neil\n#3 - Chidi Eze-Obi"],
  ["bullets", "• Ana Cruz\n- Ben O'Neil\n* Chidi Eze-Obi"],
  ["a word processor's bullets", "•\tAna Cruz\n2.\tBen O'Neil\n\t◦\tChidi Eze-Obi"],
  ["a checklist", "- [x] Ana Cruz\n☐ Ben O'Neil\n✅ Chidi Eze-Obi 👍🏾"],
  ["emoji numbers", "1️⃣ Ana Cruz\n2️⃣ Ben O'Neil\n🔟 Chidi Eze-Obi"],
  [
    "a title",
    "🎉 *Saturday guest list* 🎉\nFamily:\nAna Cruz\n-----\nBen O'Neil\nChidi Eze-Obi\nTotal 3",
  ],
  ["a sentence", "Ana Cruz, Ben O'Neil, and Chidi Eze-Obi"],
  ["two to a line", "Ana Cruz & Ben O'Neil\nChidi Eze-Obi,"],
  ["an address line", "Ana Cruz <ana@example.com>; Ben O'Neil <b@example.com>; Chidi Eze-Obi"],
  [
    "copied chat messages",
    "[07/01/2027, 18:03:11] Rosa: Ana Cruz\n[6:04 PM, 1/7/2027] Tom M: 2. Ben O'Neil\n07/01/2027, 18:05 - Rosa: Chidi Eze-Obi",
  ],
  ["name columns", "1\tAna\tCruz\n2\tBen\tO'Neil\n3\tChidi\tEze-Obi"],
  [
    "columns in another order",
    "Surname\tFirst name\tRSVP\nCruz\tAna\tyes\nO'Neil\tBen\t\nEze-Obi\tChidi\tyes",
  ],
  ["one column with its header", "Name\nAna Cruz\nBen O'Neil\nChidi Eze-Obi"],
])("reads %s", (_, text) => {
  expect(read(text)).toEqual(THREE);
});

test.each([
  ["Ana Cruz 0803 123 4567", "Ana Cruz | 0803 123 4567"],
  ["1. Ana Cruz - +234 803 123 4567", "Ana Cruz | +234 803 123 4567"],
  ["Ana Cruz (0803-123-4567)", "Ana Cruz | 0803-123-4567"],
  ["Ana Cruz: (415) 555-2671", "Ana Cruz | (415) 555-2671"],
  ["Ana Cruz +1 415 555 2671", "Ana Cruz | +1 415 555 2671"],
  ["Ana Cruz, tel: 08031234567", "Ana Cruz | 08031234567"],
  ["Ana \u202a+44 7400 123456\u202c", "Ana | +44 7400 123456"],
  ["0803 123 4567 Ana Cruz", "Ana Cruz | 0803 123 4567"],
  ["08031234567\tAna Cruz", "Ana Cruz | 08031234567"],
  ["Ana Cruz\t08031234567\tKJA 482 GH", "Ana Cruz | 08031234567 | KJA 482 GH"],
  ['Phone,Guest name,Car\n,"Cruz, Ana",kja 482', "Cruz, Ana | kja 482"],
])("reads the phone and plate of %j", (text, guest) => {
  expect(read(text)).toEqual([guest]);
});

test("says where it had to judge, and what it passed over", () => {
  const { guests, skipped } = readGuestList(
    "Guests:\nCruz, Ana\nTom and Jo Hale\nBen Ali +2\nEve Ray (vegan)\nIvy Lam\tTable 4",
  );
  expect(skipped).toEqual(["Guests:"]);
  expect(guests.map(({ name, note }) => [name, note])).toEqual([
    ["Cruz, Ana", "Read as one person. If these are two, add a row."],
    ["Tom and Jo Hale", "This looks like two people. Each needs a row of their own."],
    ["Ben Ali", "“+2” was left out. Add each extra guest by name."],
    ["Eve Ray", "Left out: (vegan)"],
    ["Ivy Lam", "Left out: Table 4"],
  ]);
});

test("however a list is marked up, its names come out whole and in order", () => {
  const word = fc.constantFrom(
    "Ana",
    "Díaz",
    "O'Neil",
    "Jean-Luc",
    "Ngọc",
    "李明",
    "Sandra",
    "Anand",
  );
  const entry = fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(" ")),
    mark: fc.constantFrom("", "- ", "• ", "12. ", "3) ", "\t", "7\t", "✔️ "),
    phone: fc.constantFrom(
      "",
      " 0803 123 4567",
      ", +447400123456",
      "\t08031234567",
      " – 415.555.2671",
    ),
    end: fc.constantFrom("\n", "\r\n", " \n\n"),
  });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 30 }), (entries) => {
      const { guests } = readGuestList(
        entries.map((e) => e.mark + e.name + e.phone + e.end).join(""),
      );
      expect(guests.map(({ name, phone }) => [name, phone !== ""])).toEqual(
        entries.map(({ name, phone }) => [name, phone !== ""]),
      );
    }),
    { seed: 7 },
  );
});
