import { expect, it } from "vitest";
import { namesAlike } from "@/domain/roster/names";

it.each([
  ["Ana María Cruz", "ana cruz", true],
  ["Cruz, Ana", "Ana Cruz", true],
  ["Dr. A. Okafor", "Amara Okafor", true],
  ["Sean O'Brien", "Seán OBrien", true],
  ["Mary-Jane Smith", "Maryjane Smith", true],
  ["王 小明", "王小明", true],
  ["Amara Okafor", "Chidi Okafor", false],
  ["Amara Okafor", "Okafor", false],
  ["Mrs Okafor", "Mrs Bello", false],
  ["Amara Okafor", "A O", false],
  ["Amara Okafor", "Amara Amara", false],
  ["Amara Okafor", "", false],
  ["…", "!", false],
])("%j and %j are alike: %s", (one, other, alike) => {
  expect([namesAlike(one, other), namesAlike(other, one)]).toEqual([alike, alike]);
});
